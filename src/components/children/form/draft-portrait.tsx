import type { ReactElement } from 'react';

import { Avatar, Picture } from '@/design-system';
import { useFormAttachmentUri } from '@/hooks/children/use-form-attachment-uri';
import type { ChildDraft } from '@/services/children/child-draft';

/** The child's photo or drawn face, or a generic picture while the form has neither photo nor sex. */
export function DraftPortrait({ draft, size }: { draft: ChildDraft; size: number }): ReactElement {
  const { photo, sex } = draft.values;
  const photoUri = useFormAttachmentUri(draft.childId, photo);
  if (photo === null && sex === null) return <Picture name="baby" size={size} />;
  return <Avatar seed={draft.childId} sex={sex ?? 'F'} photoUri={photoUri} size={size} />;
}
