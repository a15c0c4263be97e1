import { useFormState } from 'react-hook-form';

import type { VoiceKey } from '@/locales';
import { useServices } from '@/providers/services-provider';
import { useVoice } from '@/providers/voice-provider';

import type { AssessmentForm } from './use-assessment-form';

export type PadFieldName = 'muacMm' | 'weightKg' | 'heightCm';

const ERROR_KEYS = {
  muacMm: 'assessment.voice.muacRange',
  weightKg: 'assessment.voice.weightRange',
  heightCm: 'assessment.voice.heightRange',
} as const satisfies Record<PadFieldName, VoiceKey>;

interface FieldCheck {
  /** The range warning, from a failed check until the form's error is cleared. */
  errorKey: VoiceKey | null;
  /** Validates the field, and speaks its range warning if it is invalid. */
  checkField(): Promise<boolean>;
}

export function useFieldCheck(form: AssessmentForm, name: PadFieldName): FieldCheck {
  const { errors } = useFormState({ control: form.control, name });
  const { haptics } = useServices();
  const voice = useVoice();
  return {
    errorKey: errors[name] ? ERROR_KEYS[name] : null,
    async checkField() {
      const isValid = await form.trigger(name);
      if (!isValid) {
        haptics.play('error');
        voice.speak(ERROR_KEYS[name]);
      }
      return isValid;
    },
  };
}
