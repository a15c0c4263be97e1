import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceCard, IconDisc, Picture } from '@/design-system';
import { useFormField } from '@/hooks/children/use-form-field';
import { BUNDLED_TRANSLATIONS } from '@/locales';
import { useVoice } from '@/providers/voice-provider';

import { type StepProps, StepScreen, stepStyles } from './step-screen';

export function LanguageStep(props: StepProps): ReactElement {
  const { t } = useTranslation();
  const voice = useVoice();
  const { value, setValue } = useFormField(props.form, 'language');
  return (
    <StepScreen {...props}>
      <View style={stepStyles.picture}>
        <Picture name="sms" size={140} />
      </View>
      {Object.keys(BUNDLED_TRANSLATIONS).map((language) => {
        const languageName = t('common.voice.languageName', { lng: language });
        return (
          <ChoiceCard
            key={language}
            label={languageName}
            picture={<IconDisc icon="speech" />}
            selected={language === value}
            onPress={() => {
              setValue(language);
              voice.speak({ text: languageName });
            }}
          />
        );
      })}
    </StepScreen>
  );
}
