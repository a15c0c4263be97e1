import { skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from '@/providers/services-provider';
import { type ContentPackage, findStoredName } from '@/services/content/content-package';

/** Returns the SVG text; undefined while it is being read, and null when it is not on the phone. */
export function usePictureMarkup(
  installed: ContentPackage | undefined,
  path: string | undefined,
): string | null | undefined {
  const { contentFileStore } = useServices();
  const name = installed && path && findStoredName(installed, path);
  const { data, isError } = useQuery({
    queryKey: ['contentPicture', name],
    queryFn: name ? () => contentFileStore.readText(name) : skipToken,
    staleTime: Infinity,
  });
  return !name || isError ? null : data;
}
