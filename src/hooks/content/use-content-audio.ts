import { useServices } from '@/providers/services-provider';
import { type ContentPackage, findStoredName } from '@/services/content/content-package';

/** Returns a function that gives the URI of an audio file in an installed package. */
export function useContentAudio(installed: ContentPackage): (path: string) => string {
  const { contentFileStore } = useServices();
  return (path) => {
    const name = findStoredName(installed, path);
    if (!name) throw new Error(`Package ${installed.id} has no file ${path}`);
    return contentFileStore.getUri(name);
  };
}
