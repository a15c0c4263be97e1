import type { ReactElement } from 'react';

import { Avatar } from '@/design-system';
import { useAttachmentUri } from '@/hooks/children/use-attachment';
import type { Child } from '@domain/records';

interface ChildAvatarProps {
  child: Pick<Child, 'id' | 'sex' | 'photoPath'>;
  size?: number;
}

/** The child's photo, or a drawn face while there is none on this phone. */
export function ChildAvatar({ child, size }: ChildAvatarProps): ReactElement {
  // A row with no photo mounts no query.
  if (child.photoPath === null) return <Avatar seed={child.id} sex={child.sex} size={size} />;
  return <PhotoAvatar child={child} size={size} />;
}

function PhotoAvatar({ child, size }: ChildAvatarProps): ReactElement {
  const photoUri = useAttachmentUri(child.id, child.photoPath);
  return <Avatar seed={child.id} sex={child.sex} photoUri={photoUri} size={size} />;
}
