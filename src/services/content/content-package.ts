import {
  type ContentFile,
  type LearningContent,
  listLibraryPaths,
  listModulePaths,
} from '@domain/learning-content';

/** Content that is downloaded, replaced and deleted as a whole. */
export interface ContentPackage extends LearningContent {
  id: string;
}

/** The picture of each module, so that a worker who cannot read can choose one to download. */
export const COVERS_PACKAGE_ID = 'covers';
export const LIBRARY_PACKAGE_ID = 'library';

export function getModulePackageId(moduleId: string): string {
  return `module:${moduleId}`;
}

/** Returns the packages in download order. */
export function splitIntoPackages({ modules, library, files }: LearningContent): ContentPackage[] {
  const filesByPath = new Map(files.map((file) => [file.path, file]));
  const createPackage = (id: string, paths: string[]): ContentPackage => ({
    id,
    modules: [],
    library: [],
    files: paths.flatMap((path) => filesByPath.get(path) ?? []),
  });

  const coverPaths = modules.map(({ imagePath }) => imagePath);
  return [
    createPackage(COVERS_PACKAGE_ID, coverPaths),
    ...modules.map((module) => ({
      ...createPackage(getModulePackageId(module.id), listModulePaths(module)),
      modules: [module],
    })),
    { ...createPackage(LIBRARY_PACKAGE_ID, listLibraryPaths(library)), library },
  ].filter((contentPackage) => contentPackage.files.length > 0);
}

export function isSamePackage(first: ContentPackage | undefined, second: ContentPackage): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Files are named by checksum, so versions and languages coexist and share unchanged files. */
export function getStoredName({ path, sha256 }: Pick<ContentFile, 'path' | 'sha256'>): string {
  return sha256 + path.slice(path.lastIndexOf('.'));
}

export function findStoredName({ files }: ContentPackage, path: string): string | undefined {
  const file = files.find((candidate) => candidate.path === path);
  return file && getStoredName(file);
}

export function sumByteCounts(files: Pick<ContentFile, 'byteCount'>[]): number {
  return files.reduce((sum, { byteCount }) => sum + byteCount, 0);
}
