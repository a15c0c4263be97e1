import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type ButtonVariant, IconButton } from '@/design-system';
import { useVoice } from '@/providers/voice-provider';
import type { Prompt } from '@/services/voice/prompt';

interface SpeakerButtonProps {
  prompt: Prompt;
  variant?: ButtonVariant;
}

export function SpeakerButton({ prompt, variant = 'secondary' }: SpeakerButtonProps): ReactElement {
  const { t } = useTranslation();
  const voice = useVoice();
  return (
    <IconButton
      icon="speaker"
      variant={variant}
      label={t('common.listen')}
      onPress={() => voice.speak(prompt)}
    />
  );
}
