import { useVoice } from '@/providers/voice-provider';
import { createAttachmentUri } from '@/services/children/attachment-uri';
import { listSegments, type Prompt, type PromptSegment } from '@/services/voice/prompt';
import type { Child } from '@domain/records';

import { useAttachmentUri, useLoadAttachment } from './use-attachment';

export type NamedChild = Pick<Child, 'id' | 'name' | 'nameAudioPath'>;

/** Returns the name for a screen's prompt: the recording once it has loaded, or else the typed name. */
export function useNamePrompt({ id, name, nameAudioPath }: NamedChild): PromptSegment[] {
  const recordingUri = useAttachmentUri(id, nameAudioPath);
  if (recordingUri) return [{ recordingUri }];
  return name === '' ? [] : [{ name }];
}

/** Returns a function that speaks the recorded name, or else the typed one, and then `followingPrompt`. */
export function useSpeakChildName(): (child: NamedChild, followingPrompt?: Prompt) => void {
  const voice = useVoice();
  const loadAttachment = useLoadAttachment();

  async function getNameSegment({
    id,
    name,
    nameAudioPath: path,
  }: NamedChild): Promise<PromptSegment> {
    const base64 = path && (await loadAttachment(id, path));
    if (path && base64) return { recordingUri: createAttachmentUri({ path, base64 }) };
    return name === '' ? 'children.voice.nameUnavailable' : { name };
  }

  return (child, followingPrompt = []) => {
    void getNameSegment(child).then((segment) =>
      voice.speak([segment, ...listSegments(followingPrompt)]),
    );
  };
}
