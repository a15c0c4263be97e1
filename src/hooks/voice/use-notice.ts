import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';

import type { IconName } from '@/design-system';
import type { VoiceKey } from '@/locales';
import { useServices } from '@/providers/services-provider';
import { useVoice } from '@/providers/voice-provider';
import { isStorageFullError } from '@/services/device/storage-full-error';

interface Notices {
  /** Shows a toast and speaks it, also across a navigation. */
  showNotice(messageKey: VoiceKey, icon?: IconName): void;
  /** Tells the worker that a write failed, and why if the storage is full. */
  showSaveError(error: unknown): void;
}

export function useNotice(): Notices {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const voice = useVoice();

  function showNotice(messageKey: VoiceKey, icon?: IconName): void {
    Toast.show({ type: 'notice', text1: t(messageKey), props: { icon } });
    voice.speakNotice(messageKey);
  }

  function showSaveError(error: unknown): void {
    haptics.play('error');
    if (isStorageFullError(error)) showNotice('common.voice.storageFull', 'storage');
    else showNotice('common.voice.saveFailed', 'error');
  }

  return { showNotice, showSaveError };
}
