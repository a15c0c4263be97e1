import { createAttachmentUri } from '@/services/children/attachment-uri';
import type { FormAttachment } from '@/services/children/child-form';

import { useAttachmentUri } from './use-attachment';

/** Returns the URI of a photo or recording in a form, whether it is new or already saved. */
export function useFormAttachmentUri(
  childId: string,
  attachment: FormAttachment | null,
): string | null {
  const savedUri = useAttachmentUri(childId, attachment?.base64 === null ? attachment.path : null);
  return attachment?.base64
    ? createAttachmentUri({ path: attachment.path, base64: attachment.base64 })
    : savedUri;
}
