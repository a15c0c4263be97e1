import type { CaptureResult, PhotoCamera } from '@/services/device/photo-camera';

/** An 8 × 8 JPEG. */
export const FAKE_PHOTO_BASE64 =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDACgcHiMeGSgjISMtKygwPGRBPDc3PHtYXUlkkYCZlo+AjIqgtObDoKrarYqMyP/L2u71////m8H////6/+b9//j/2wBDASstLTw1PHZBQXb4pYyl+Pj4+Pj4+Pj4+Pj4+Pj4+Pj4+Pj4+Pj4+Pj4+Pj4+Pj4+Pj4+Pj4+Pj4+Pj4+Pj4+Pj/wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAP/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAAA//EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AIgCK//Z';

export class FakePhotoCamera implements PhotoCamera {
  result: CaptureResult = { status: 'captured', base64: FAKE_PHOTO_BASE64 };

  async takePhoto(): Promise<CaptureResult> {
    return this.result;
  }

  async recoverPhoto(): Promise<CaptureResult> {
    return this.result;
  }
}
