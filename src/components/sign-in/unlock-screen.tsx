import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Picture } from '@/design-system';
import { useSession } from '@/hooks/session/use-session';
import { useServices } from '@/providers/services-provider';
import { useVoice } from '@/providers/voice-provider';

import { PinEntryScreen } from './pin-entry-screen';
import { ConfirmSheet } from '../common/confirm-sheet';

export function UnlockScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const voice = useVoice();
  const { haptics } = useServices();
  const { session, unlock } = useSession();
  const [remainingCount, setRemainingCount] = useState<number | null>(null);
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  async function submitPin(pin: string): Promise<void> {
    const { isCorrect, remainingAttemptCount } = await unlock(pin);
    if (isCorrect || remainingAttemptCount === 0) return;
    haptics.play('error');
    setRemainingCount(remainingAttemptCount);
    voice.speak(['signIn.voice.wrongPin', remainingAttemptCount]);
  }

  function openCodeEntry(): void {
    setIsHelpOpen(false);
    router.push('/code');
  }

  return (
    <>
      <PinEntryScreen
        title={session?.worker.name ?? ''}
        prompt="signIn.voice.enterPin"
        onBack={null}
        picture="lock"
        instruction={t('signIn.voice.enterPin')}
        errorMessage={
          remainingCount === null ? null : `${t('signIn.voice.wrongPin')} ${remainingCount}`
        }
        onSubmit={submitPin}
        padAccessory={
          <IconButton
            icon="help"
            label={t('signIn.forgotPin')}
            onPress={() => setIsHelpOpen(true)}
          />
        }
      />
      <ConfirmSheet
        visible={isHelpOpen}
        title={t('signIn.forgotPin')}
        messageKey="signIn.voice.forgotPin"
        picture={<Picture name="supervisor" size={120} />}
        confirmLabel={t('signIn.enterCode')}
        confirmIcon="key"
        onConfirm={openCodeEntry}
        onCancel={() => setIsHelpOpen(false)}
      />
    </>
  );
}
