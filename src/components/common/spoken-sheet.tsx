import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/design-system';
import { useVoice } from '@/providers/voice-provider';
import type { Prompt } from '@/services/voice/prompt';

import { SpeakerButton } from './speaker-button';

export interface SpokenSheetProps {
  visible: boolean;
  title: string;
  /** Spoken when the sheet opens, and by its speaker button. */
  prompt: Prompt;
  onClose: () => void;
  footer?: ReactNode;
  children?: ReactNode;
}

export function SpokenSheet({ prompt, ...sheetProps }: SpokenSheetProps): ReactElement {
  const { t } = useTranslation();
  const voice = useVoice();
  const speakPrompt = useEffectEvent(() => voice.speak(prompt));
  useEffect(() => {
    if (sheetProps.visible) speakPrompt();
  }, [sheetProps.visible]);

  return (
    <BottomSheet
      {...sheetProps}
      closeLabel={t('common.close')}
      headerAction={<SpeakerButton prompt={prompt} />}
    />
  );
}
