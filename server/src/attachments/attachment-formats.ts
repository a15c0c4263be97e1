import { MAX_PHOTO_BYTE_COUNT, MAX_RECORDED_NAME_BYTE_COUNT } from '@domain/attachment-limits';

interface AttachmentFormat {
  mediaType: string;
  maxByteCount: number;
  /** Matches the first bytes, in hexadecimal. */
  signature: RegExp;
}

const JPEG: AttachmentFormat = {
  mediaType: 'image/jpeg',
  maxByteCount: MAX_PHOTO_BYTE_COUNT,
  signature: /^ffd8ff/,
};

const ADTS_AAC: AttachmentFormat = {
  mediaType: 'audio/aac',
  maxByteCount: MAX_RECORDED_NAME_BYTE_COUNT,
  signature: /^fff[0189]/,
};

/** `path` must match `attachmentPathSchema`. */
export function getAttachmentFormat(path: string): AttachmentFormat {
  return path.endsWith('.jpg') ? JPEG : ADTS_AAC;
}
