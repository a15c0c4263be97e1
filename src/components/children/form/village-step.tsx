import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Field, Picture } from '@/design-system';
import { useFormField } from '@/hooks/children/use-form-field';

import { type StepProps, StepScreen, stepStyles, useStepPictureSize } from './step-screen';
import { VillageChoices } from '../village-choices';

export function VillageStep(props: StepProps): ReactElement {
  const { value, setValue, error } = useFormField(props.form, 'villageId');
  const pictureSize = useStepPictureSize();
  return (
    <StepScreen {...props}>
      <View style={stepStyles.picture}>
        <Picture name="village" size={pictureSize} />
      </View>
      <Field error={error}>
        <VillageChoices
          villages={props.form.source.villages}
          villageId={value}
          onSelect={setValue}
        />
      </Field>
    </StepScreen>
  );
}
