import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Picture, Text, useSizeByHeight } from '@/design-system';
import type { HelpCause } from '@/hooks/assessment/use-tape-capture';

import type { RetryHandlers } from './retry-actions';
import { type StepFrame, StepScreen } from '../steps/step-screen';
import { stepStyles } from '../steps/step-styles';

const TIPS = ['moveCloser', 'moreLight', 'tapeWindow'] as const;

export function HelpStage({
  cause,
  onRetake,
  onType,
  ...frame
}: StepFrame & RetryHandlers & { cause: HelpCause }): ReactElement {
  const { t } = useTranslation();
  const pictureSize = useSizeByHeight({ compact: 68, regular: 92, tall: 132 });
  return (
    <StepScreen
      {...frame}
      prompt={[`camera.voice.${cause}`, 'camera.voice.help']}
      footer={
        <>
          <Button
            icon="numberPad"
            variant="outline"
            label={t('assessment.muac.usePad')}
            onPress={onType}
          />
          <Button icon="camera" label={t('camera.retake')} onPress={onRetake} />
        </>
      }
    >
      <View style={stepStyles.stage}>
        <Text role="heading" variant="heading" align="center">
          {t(`camera.help.${cause}`)}
        </Text>
        <Card>
          {TIPS.map((tip) => (
            <View key={tip} style={stepStyles.centeredRow}>
              <Picture name={tip} size={pictureSize} />
              <Text variant="label" style={stepStyles.flexible}>
                {t(`camera.help.${tip}`)}
              </Text>
            </View>
          ))}
        </Card>
      </View>
    </StepScreen>
  );
}
