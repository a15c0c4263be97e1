import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/providers/services-provider';
import type { FormAttachment } from '@/services/children/child-form';
import type { CaptureResult } from '@/services/device/photo-camera';
import { MAX_PHOTO_BYTE_COUNT } from '@domain/attachment-limits';

import type { ChildForm } from './use-child-form';
import { useNotice } from '../voice/use-notice';

interface PhotoCapture {
  takePhoto(): void;
  isCapturing: boolean;
}

export function usePhotoCapture(
  form: ChildForm,
  onCapture: (photo: FormAttachment) => void,
): PhotoCapture {
  const { photoCamera, crypto } = useServices();
  const { showNotice } = useNotice();
  const [isCapturing, setIsCapturing] = useState(false);

  function handleResult(result: CaptureResult): void {
    if (result.status === 'denied') showNotice('children.voice.cameraDenied', 'cameraOff');
    if (result.status === 'captured') {
      onCapture({ path: `${crypto.createUuid()}.jpg`, base64: result.base64 });
    }
  }

  const showFailure = (): void => showNotice('children.voice.photoFailed', 'error');

  const recoverPhoto = useEffectEvent(() => {
    // Without the flag, a pending photo could be that of another child.
    if (!form.source.draft.isTakingPhoto) return;
    photoCamera.recoverPhoto(MAX_PHOTO_BYTE_COUNT).then(handleResult, showFailure);
  });
  useEffect(() => recoverPhoto(), []);

  async function capturePhoto(): Promise<void> {
    setIsCapturing(true);
    await form.storeDraft({ isTakingPhoto: true });
    await photoCamera.takePhoto(MAX_PHOTO_BYTE_COUNT).then(handleResult, showFailure);
    await form.storeDraft();
    setIsCapturing(false);
  }

  return { takePhoto: () => void capturePhoto(), isCapturing };
}
