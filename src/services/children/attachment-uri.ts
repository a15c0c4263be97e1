export function getAttachmentMediaType(path: string): string {
  return path.endsWith('.jpg') ? 'image/jpeg' : 'audio/aac';
}

/** A data URI lets an attachment be shown or played straight from the encrypted database. */
export function createAttachmentUri({ path, base64 }: { path: string; base64: string }): string {
  return `data:${getAttachmentMediaType(path)};base64,${base64}`;
}
