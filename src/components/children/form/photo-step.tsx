import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton, Picture, touchTarget, useSizeByHeight } from '@/design-system';
import { useFormField } from '@/hooks/children/use-form-field';
import { usePhotoCapture } from '@/hooks/children/use-photo-capture';

import { DraftPortrait } from './draft-portrait';
import { type StepProps, StepScreen, stepStyles } from './step-screen';

export function PhotoStep(props: StepProps): ReactElement {
  const { t } = useTranslation();
  const { value: photo, setValue } = useFormField(props.form, 'photo');
  const { takePhoto, isCapturing } = usePhotoCapture(props.form, setValue);
  const size = useSizeByHeight({ compact: 200, regular: 240, tall: 320 });
  return (
    <StepScreen
      {...props}
      action={{
        ...props.action,
        variant: photo ? 'primary' : 'secondary',
        size: 'large',
        disabled: isCapturing,
      }}
    >
      <View style={stepStyles.picture}>
        {photo ? (
          <DraftPortrait draft={props.form.draft} size={size} />
        ) : (
          <Picture name="camera" size={size} />
        )}
      </View>
      <View style={stepStyles.row}>
        <Button
          icon="camera"
          variant={photo ? 'secondary' : 'primary'}
          size="large"
          label={t(photo ? 'children.form.retakePhoto' : 'children.form.takePhoto')}
          loading={isCapturing}
          onPress={takePhoto}
          style={stepStyles.fill}
        />
        {photo && (
          <IconButton
            icon="delete"
            variant="outline"
            size={touchTarget.mainAction}
            label={t('children.form.removePhoto')}
            onPress={() => setValue(null)}
          />
        )}
      </View>
    </StepScreen>
  );
}
