import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceCard, Field, Picture, useIsCompact } from '@/design-system';
import { useFormField } from '@/hooks/children/use-form-field';
import { useVoice } from '@/providers/voice-provider';
import { SEXES } from '@domain/records';

import { type StepProps, StepScreen, stepStyles } from './step-screen';

export function SexStep(props: StepProps): ReactElement {
  const { t } = useTranslation();
  const voice = useVoice();
  const { value, setValue, error } = useFormField(props.form, 'sex');
  const size = useIsCompact() ? 104 : 124;
  return (
    <StepScreen {...props}>
      <View style={stepStyles.centered}>
        <Field error={error}>
          <View
            role="radiogroup"
            aria-label={t('children.form.steps.sex')}
            style={stepStyles.choices}
          >
            {SEXES.map((sex) => (
              <ChoiceCard
                key={sex}
                layout="column"
                label={t(`children.sex.${sex}`)}
                picture={<Picture name={sex === 'F' ? 'girl' : 'boy'} size={size} />}
                selected={sex === value}
                onPress={() => {
                  setValue(sex);
                  voice.speak(`children.voice.sex.${sex}`);
                }}
              />
            ))}
          </View>
        </Field>
      </View>
    </StepScreen>
  );
}
