import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceCard, Field, Picture, spacing, useSizeByHeight } from '@/design-system';
import { useFormField } from '@/hooks/children/use-form-field';
import { useVoice } from '@/providers/voice-provider';
import { SEXES } from '@domain/records';

import { type StepProps, StepScreen, stepStyles } from './step-screen';

export function SexStep(props: StepProps): ReactElement {
  const { t } = useTranslation();
  const voice = useVoice();
  const { value, setValue, error } = useFormField(props.form, 'sex');
  const size = useSizeByHeight({ compact: 120, regular: 152, tall: 240 });
  return (
    <StepScreen {...props}>
      <View style={stepStyles.centered}>
        <Field error={error}>
          <View role="radiogroup" aria-label={t('children.form.steps.sex')} style={styles.choices}>
            {SEXES.map((sex) => (
              <ChoiceCard
                key={sex}
                layout="column"
                style={styles.choice}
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

const styles = StyleSheet.create({
  choices: { gap: spacing.list },
  choice: { flex: 0, flexBasis: 'auto' },
});
