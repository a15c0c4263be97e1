import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, IconButton, Picture } from '@/design-system';
import { useSession } from '@/hooks/session/use-session';
import { useNotice } from '@/hooks/voice/use-notice';

import { ConfirmSheet } from '../common/confirm-sheet';
import { Screen } from '../common/screen';

/** Shown when the records cannot be opened. They are deleted only if the worker chooses so. */
export function UnreadableScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { restore, signOut } = useSession();
  const { showSaveError } = useNotice();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen
      title=""
      prompt="signIn.voice.unreadable"
      onBack={null}
      headerAccessory={
        <IconButton
          icon="signOut"
          label={t('settings.signOut')}
          onPress={() => setIsConfirming(true)}
        />
      }
      footer={
        <>
          <Button
            icon="tape"
            variant="secondary"
            label={t('signIn.quickCheck')}
            onPress={() => router.push('/quick-check')}
          />
          <Button icon="retry" label={t('common.tryAgain')} onPress={restore} />
        </>
      }
    >
      <EmptyState
        picture={<Picture name="warning" size={120} />}
        title={t('signIn.unreadableTitle')}
        message={t('signIn.voice.unreadable')}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('settings.signOut')}
        messageKey="signIn.voice.discardUnreadable"
        picture={<Picture name="warning" size={96} />}
        confirmLabel={t('settings.signOutAndDelete')}
        confirmIcon="delete"
        isDestructive
        onConfirm={() =>
          signOut()
            .catch(showSaveError)
            .finally(() => setIsConfirming(false))
        }
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
