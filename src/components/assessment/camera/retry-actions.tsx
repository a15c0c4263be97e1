import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/design-system';

import { stepStyles } from '../steps/step-styles';

/** The two ways out of a photo that the worker does not accept. */
export interface RetryHandlers {
  onRetake: () => void;
  onType: () => void;
}

export function RetryActions({ onRetake, onType }: RetryHandlers): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={stepStyles.row}>
      <Button
        icon="camera"
        variant="outline"
        label={t('camera.retakeShort')}
        onPress={onRetake}
        style={stepStyles.flexible}
      />
      <Button
        icon="numberPad"
        variant="outline"
        label={t('camera.typeShort')}
        onPress={onType}
        style={stepStyles.flexible}
      />
    </View>
  );
}
