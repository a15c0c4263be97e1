import type { PromptSegment } from './prompt';

export function buildMuacPrompt(muacMm: number | null): PromptSegment[] {
  return muacMm === null ? [] : ['common.voice.armSize', muacMm, 'common.voice.millimetres'];
}
