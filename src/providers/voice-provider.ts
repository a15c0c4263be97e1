import type { Voice } from '@/services/voice/voice';

import { createRequiredContext } from './create-required-context';

export const [VoiceProvider, useVoice] = createRequiredContext<Voice>('Voice');
