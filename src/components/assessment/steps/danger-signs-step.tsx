import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DANGER_SIGNS, type DangerSign } from '@domain/records';
import { Button, ChoiceCard, Picture, Text, useSizeByHeight } from '@/design-system';
import { useVoice } from '@/providers/voice-provider';

import { type StepProps, StepScreen } from './step-screen';
import { stepStyles } from './step-styles';
import { RepeatedTapGuard } from '../repeated-tap-guard';

const SIGN_ROWS = [DANGER_SIGNS.slice(0, 2), DANGER_SIGNS.slice(2)];

export function DangerSignsStep({ form, onNext, ...frame }: StepProps): ReactElement {
  const { t } = useTranslation();
  const voice = useVoice();
  const { field } = useController({ control: form.control, name: 'dangerSigns' });
  const pictureSize = useSizeByHeight({ compact: 92, regular: 120, tall: 136 });
  const headingPictureSize = useSizeByHeight({ compact: 0, regular: 0, tall: 120 });
  const hasSigns = field.value.length > 0;

  function toggleSign(sign: DangerSign): void {
    if (field.value.includes(sign)) {
      field.onChange(field.value.filter((selectedSign) => selectedSign !== sign));
    } else {
      field.onChange([...field.value, sign]);
      voice.speak(`assessment.voice.${sign}`);
    }
  }

  return (
    <StepScreen
      {...frame}
      prompt="assessment.voice.dangerSigns"
      footer={
        <RepeatedTapGuard>
          <Button
            icon={hasSigns ? 'next' : 'blocked'}
            label={t(hasSigns ? 'common.next' : 'assessment.dangerSigns.none')}
            onPress={onNext}
          />
        </RepeatedTapGuard>
      }
    >
      <View style={[stepStyles.stage, stepStyles.centered]}>
        {headingPictureSize > 0 && <Picture name="warning" size={headingPictureSize} />}
        <Text role="heading" variant="heading" align="center">
          {t('assessment.dangerSigns.title')}
        </Text>
      </View>
      {SIGN_ROWS.map((signs) => (
        <View key={signs[0]} style={stepStyles.row}>
          {signs.map((sign) => (
            <ChoiceCard
              key={sign}
              role="checkbox"
              layout="column"
              label={t(`assessment.dangerSigns.${sign}`)}
              picture={<Picture name={sign} size={pictureSize} />}
              selected={field.value.includes(sign)}
              onPress={() => toggleSign(sign)}
            />
          ))}
        </View>
      ))}
    </StepScreen>
  );
}
