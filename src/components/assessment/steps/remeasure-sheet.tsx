import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SpokenSheet } from '@/components/common/spoken-sheet';
import { Button, Text } from '@/design-system';
import type { VoiceKey } from '@/locales';

import { stepStyles } from './step-styles';

interface RemeasureSheetProps {
  messageKey: VoiceKey;
  onRemeasure: () => void;
  onKeep: () => void;
  onClose: () => void;
  /** The values in doubt, side by side. */
  children: ReactNode;
}

/** Questions a surprising measurement. The worker can always keep it. */
export function RemeasureSheet({
  messageKey,
  onRemeasure,
  onKeep,
  onClose,
  children,
}: RemeasureSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SpokenSheet
      visible
      title={t('assessment.remeasure.title')}
      prompt={messageKey}
      onClose={onClose}
      footer={
        <>
          <Button icon="retry" label={t('assessment.remeasure.again')} onPress={onRemeasure} />
          <Button
            icon="check"
            variant="outline"
            label={t('assessment.remeasure.keep')}
            onPress={onKeep}
          />
        </>
      }
    >
      <View style={stepStyles.row}>{children}</View>
      <Text align="center" scaleLimit="control">
        {t(messageKey)}
      </Text>
    </SpokenSheet>
  );
}
