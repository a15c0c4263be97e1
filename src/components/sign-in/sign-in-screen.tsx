import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, Logo, Picture, spacing, Text } from '@/design-system';
import { useLanguageListRefresh } from '@/hooks/locale/use-language-list-refresh';
import { useSession } from '@/hooks/session/use-session';

import { LanguagePicker } from '../common/language-picker';
import { Screen } from '../common/screen';

const APP_NAME = 'Kula';
const PICTURE_SHARE_OF_HEIGHT = { welcome: 0.36, lockedOut: 0.2 };

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { height } = useWindowDimensions();
  const isLockedOut = useSession().phase === 'lockedOut';
  const variant = isLockedOut ? 'lockedOut' : 'welcome';
  useLanguageListRefresh();

  return (
    <Screen
      title={
        <View style={styles.brand}>
          <Logo size={48} />
          <Text role="heading" variant="title">
            {APP_NAME}
          </Text>
        </View>
      }
      prompt={`signIn.voice.${variant}`}
      onBack={null}
      footer={
        <>
          {isLockedOut && (
            <Button
              icon="tape"
              variant="secondary"
              label={t('signIn.quickCheck')}
              onPress={() => router.push('/quick-check')}
            />
          )}
          <Button icon="key" label={t('signIn.signIn')} onPress={() => router.push('/code')} />
        </>
      }
    >
      <View style={styles.hero}>
        <Picture
          name={isLockedOut ? 'lock' : 'welcome'}
          size={height * PICTURE_SHARE_OF_HEIGHT[variant]}
        />
        <Text variant="heading" align="center">
          {t(`signIn.${variant}Title`)}
        </Text>
        {isLockedOut && (
          <Text tone="muted" align="center">
            {t('signIn.lockedOutMessage')}
          </Text>
        )}
      </View>
      <LanguagePicker />
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
