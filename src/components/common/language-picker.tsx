import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, spacing } from '@/design-system';
import { useLanguage } from '@/hooks/locale/use-language';
import { BUNDLED_TRANSLATIONS } from '@/locales';
import { useVoice } from '@/providers/voice-provider';

/** Each choice says its own name, in its own language. */
export function LanguagePicker(): ReactElement {
  const { t } = useTranslation();
  const voice = useVoice();
  const { language, update } = useLanguage();

  function selectLanguage(code: string): void {
    update({ language: code });
    voice.speak('common.voice.languageName');
  }

  return (
    <View role="radiogroup" aria-label={t('settings.language')} style={styles.options}>
      {Object.keys(BUNDLED_TRANSLATIONS).map((code) => (
        <Chip
          key={code}
          icon="speech"
          label={t('common.voice.languageName', { lng: code })}
          selected={code === language}
          onPress={() => selectLanguage(code)}
          style={styles.option}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { flexGrow: 1 },
});
