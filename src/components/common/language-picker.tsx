import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ProgressBar, spacing, Text } from '@/design-system';
import { useLanguageOptions } from '@/hooks/locale/use-language-options';
import { useLanguageSelection } from '@/hooks/locale/use-language-selection';
import { useVoice } from '@/providers/voice-provider';

/** Each choice says its own name, in its own language. */
export function LanguagePicker(): ReactElement {
  const { t } = useTranslation();
  const voice = useVoice();
  const options = useLanguageOptions();
  const { language, pending, selectLanguage } = useLanguageSelection();

  return (
    <View style={styles.picker}>
      {pending && (
        <View style={styles.download}>
          <Text variant="caption" tone="muted">
            {t('settings.languageDownloading', { name: pending.name })}
          </Text>
          <ProgressBar progress={pending.progress} label={pending.name} />
        </View>
      )}
      <View role="radiogroup" aria-label={t('settings.language')} style={styles.options}>
        {options.map((option) => (
          <Chip
            key={option.code}
            icon={option.isOnPhone ? 'speech' : 'download'}
            label={option.name}
            selected={option.code === language}
            onPress={() => void selectLanguage(option)}
            onLongPress={() => voice.speak({ name: option.name, language: option.code })}
            style={styles.option}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md },
  download: { gap: spacing.xs },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { flexGrow: 1 },
});
