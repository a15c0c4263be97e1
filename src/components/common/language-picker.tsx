import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ProgressRing, spacing } from '@/design-system';
import { useLanguageOptions } from '@/hooks/locale/use-language-options';
import { useLanguageSelection } from '@/hooks/locale/use-language-selection';
import { useVoice } from '@/providers/voice-provider';

/** Each choice says its own name, in its own language. */
export function LanguagePicker(): ReactElement {
  const { t } = useTranslation();
  const voice = useVoice();
  const options = useLanguageOptions();
  const { language, download, selectLanguage } = useLanguageSelection();

  return (
    <View role="radiogroup" aria-label={t('settings.language')} style={styles.options}>
      {options.map((option) => (
        <Chip
          key={option.code}
          icon={option.isOnPhone ? 'speech' : 'download'}
          picture={
            download?.code === option.code ? (
              <ProgressRing
                size={28}
                strokeWidth={5}
                progress={download.progress}
                label={t('settings.languageDownloading', { name: option.name })}
              />
            ) : undefined
          }
          label={option.name}
          selected={option.code === language}
          onPress={() => void selectLanguage(option)}
          onLongPress={() => voice.speak({ name: option.name, language: option.code })}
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
