import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/hooks/session/use-session';
import { useServices } from '@/providers/services-provider';
import { useVoice } from '@/providers/voice-provider';

import { PinEntryScreen } from './pin-entry-screen';

export function PinSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const voice = useVoice();
  const { haptics } = useServices();
  const { setPin } = useSession();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);
  const step = firstPin === null ? 'choosePin' : 'repeatPin';

  async function submitPin(pin: string): Promise<void> {
    if (pin === firstPin) return setPin(pin);
    const isMismatch = firstPin !== null;
    setFirstPin(isMismatch ? null : pin);
    setHasMismatch(isMismatch);
    if (isMismatch) {
      haptics.play('error');
      voice.speakNotice('signIn.voice.pinMismatch');
    }
  }

  return (
    <PinEntryScreen
      title={t(`signIn.${step}Title`)}
      prompt={`signIn.voice.${step}`}
      onBack={firstPin === null ? null : () => setFirstPin(null)}
      picture={firstPin === null ? 'keypad' : 'lock'}
      instruction={t(`signIn.voice.${step}`)}
      errorMessage={hasMismatch ? t('signIn.voice.pinMismatch') : null}
      onSubmit={submitPin}
    />
  );
}
