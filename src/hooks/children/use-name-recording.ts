import { byteLength } from 'base64-js';
import { useState } from 'react';

import { useServices } from '@/providers/services-provider';
import { useVoice } from '@/providers/voice-provider';
import { createAttachmentUri } from '@/services/children/attachment-uri';
import type { FormAttachment } from '@/services/children/child-form';
import { MAX_RECORDED_NAME_BYTE_COUNT } from '@domain/attachment-limits';

import { useNotice } from '../voice/use-notice';

export const RECORDING_DURATION_MS = 3500;

export type RecordingPhase = 'idle' | 'starting' | 'recording';

interface NameRecording {
  phase: RecordingPhase;
  /** Records for `RECORDING_DURATION_MS`, then plays the result back. */
  startRecording(): void;
}

export function useNameRecording(onRecord: (recording: FormAttachment) => void): NameRecording {
  const { useNameRecorder, crypto, haptics } = useServices();
  const recorder = useNameRecorder();
  const voice = useVoice();
  const { showNotice } = useNotice();
  const [phase, setPhase] = useState<RecordingPhase>('idle');

  async function recordName(): Promise<void> {
    voice.stop();
    if (!(await recorder.requestPermission())) {
      return showNotice('children.voice.microphoneDenied', 'microphoneOff');
    }
    const base64 = await recorder.record(RECORDING_DURATION_MS, () => {
      haptics.play('success');
      setPhase('recording');
    });
    const byteCount = byteLength(base64);
    if (byteCount === 0 || byteCount > MAX_RECORDED_NAME_BYTE_COUNT) {
      throw new Error(
        `A recording of ${byteCount} bytes is outside 1–${MAX_RECORDED_NAME_BYTE_COUNT}`,
      );
    }
    const recording = { path: `${crypto.createUuid()}.aac`, base64 };
    onRecord(recording);
    voice.speak({ recordingUri: createAttachmentUri(recording) });
  }

  return {
    phase,
    startRecording() {
      setPhase('starting');
      recordName()
        .catch(() => showNotice('children.voice.recordingFailed', 'error'))
        .finally(() => setPhase('idle'));
    },
  };
}
