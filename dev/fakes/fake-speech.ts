import type { Speech } from '@/services/device/speech';

export interface FakeSpeech extends Speech {
  spokenTexts: string[];
  installedLanguages: string[];
}

export function createFakeSpeech(): FakeSpeech {
  const speech: FakeSpeech = {
    spokenTexts: [],
    installedLanguages: ['en', 'sw'],
    findVoice: async (language) => (speech.installedLanguages.includes(language) ? language : null),
    speak: async (text) => void speech.spokenTexts.push(text),
    stop: async () => undefined,
  };
  return speech;
}
