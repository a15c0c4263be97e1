import type { Phrase, PromptPart } from './phrases';
import type { AudioPlayer, AudioSource } from '../device/audio-player';
import type { Speech } from '../device/speech';

/** Returns undefined when there is no audio for `key` in `language`. */
export type ClipFinder = (language: string, key: string) => AudioSource | undefined;

export interface VoiceSources {
  audioPlayer: Pick<AudioPlayer, 'playClip'>;
  speech: Speech;
  findRecording: ClipFinder;
  findBundledClip: ClipFinder;
}

/** Returns null unless every word has a clip: half a number is a wrong number. */
function findClips({ language, clipKeyLists }: Phrase, findClip: ClipFinder): AudioSource[] | null {
  for (const keys of clipKeyLists) {
    const clips = keys.map((key) => findClip(language, key));
    if (clips.every((clip) => clip !== undefined)) return clips;
  }
  return null;
}

/**
 * Plays each part from the first source that works: the programme's recording, the phone's voice
 * for the part's language, then the bundled clip. Never rejects.
 */
export async function playPrompt(
  { audioPlayer, speech, findRecording, findBundledClip }: VoiceSources,
  parts: PromptPart[],
  signal: AbortSignal,
): Promise<void> {
  /** Resolves to whether the clips were played. */
  async function playClips(clips: AudioSource[] | null): Promise<boolean> {
    try {
      for (const clip of clips ?? []) if (!signal.aborted) await audioPlayer.playClip(clip, signal);
      return clips !== null;
    } catch {
      return false;
    }
  }

  /** Speaks `phrases`, all of `language`, as one utterance. Resolves to whether it was spoken. */
  async function speakWithPhoneVoice(phrases: Phrase[], language: string): Promise<boolean> {
    try {
      const voiceId = await speech.findVoice(language);
      if (voiceId === null || signal.aborted) return false;
      await speech.speak(phrases.map(({ text }) => text).join(' '), language, voiceId);
      return true;
    } catch {
      return false;
    }
  }

  async function playUnrecorded(phrases: Phrase[]): Promise<void> {
    const [first] = phrases;
    if (first?.text && (await speakWithPhoneVoice(phrases, first.language))) return;
    for (const phrase of phrases) {
      const isPlayed = await playClips(findClips(phrase, findBundledClip));
      if (!isPlayed && phrase.fallback) await playParts([phrase.fallback]);
    }
  }

  async function playParts(remainingParts: PromptPart[]): Promise<void> {
    const [part] = remainingParts;
    if (!part || signal.aborted) return;
    let partCount = 1;
    if ('recordingUri' in part) {
      await playClips([part.recordingUri]);
    } else if (!(await playClips(findClips(part, findRecording)))) {
      const utterance = [part];
      for (const next of remainingParts.slice(1)) {
        if ('recordingUri' in next || next.language !== part.language) break;
        if (!part.text || !next.text || findClips(next, findRecording)) break;
        utterance.push(next);
      }
      partCount = utterance.length;
      await playUnrecorded(utterance);
    }
    await playParts(remainingParts.slice(partCount));
  }

  await playParts(parts);
}
