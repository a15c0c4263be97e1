import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChoiceCard, IconDisc, Picture } from '@/design-system';
import { useFormField } from '@/hooks/children/use-form-field';
import { useLanguageOptions } from '@/hooks/locale/use-language-options';
import { useVoice } from '@/providers/voice-provider';

import { type StepProps, StepScreen, stepStyles, useStepPictureSize } from './step-screen';

export function LanguageStep(props: StepProps): ReactElement {
  const options = useLanguageOptions();
  const voice = useVoice();
  const { value, setValue } = useFormField(props.form, 'language');
  const pictureSize = useStepPictureSize();
  return (
    <StepScreen {...props}>
      <View style={stepStyles.picture}>
        <Picture name="sms" size={pictureSize} />
      </View>
      {options.map(({ code, name }) => (
        <ChoiceCard
          key={code}
          label={name}
          picture={<IconDisc icon="speech" />}
          selected={code === value}
          onPress={() => {
            setValue(code);
            voice.speak({ name, language: code });
          }}
        />
      ))}
    </StepScreen>
  );
}
