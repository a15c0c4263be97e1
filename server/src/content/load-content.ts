import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import {
  gradeQuiz,
  listLibraryPaths,
  listModulePaths,
  type ContentFile,
  type LearningContent,
  type Module,
} from '@domain/learning-content';
import type { QuizAttempt } from '@domain/records';
import { listSeasons } from '@domain/seasons';
import type { SeasonCalendar } from '@domain/team';

import { calculateHexSha256, calculateVersion } from '../hashing';
import { AUDIO_MANIFEST_FILE_NAME, audioManifestSchema } from './audio-manifest';
import { readContentSource, readDataFile, type ContentLanguage } from './content-source';
import { localizeContent, type LocalizedContent } from './localize-content';

export type ContentCatalog = {
  directory: string;
  /** Changes with any text or file. */
  version: string;
  /** In English. Ids, versions, pass marks and answers are the same in every language. */
  modules: Module[];
  /** A language that has no content of its own gets English. */
  getLearningContent(language: string, calendar: SeasonCalendar): LearningContent;
  /** Returns undefined for any path that the content does not refer to. */
  getFile(path: string): ContentFile | undefined;
  /** Returns null when the module or its version is unknown. */
  gradeAttempt(attempt: Pick<QuizAttempt, 'moduleId' | 'moduleVersion' | 'answers'>): number | null;
};

function listPaths({ modules, library }: LocalizedContent): string[] {
  return [...new Set([...modules.flatMap(listModulePaths), ...listLibraryPaths(library)])];
}

async function describeFile(directory: string, path: string): Promise<ContentFile> {
  const bytes = await readFile(join(directory, path));
  return { path, sha256: calculateHexSha256(bytes), byteCount: bytes.length };
}

/** Reads and validates all content. Rejects when a file is invalid or missing. */
export async function loadContent(directory: string): Promise<ContentCatalog> {
  const source = await readContentSource(directory);

  async function loadLanguage(language: ContentLanguage): Promise<LocalizedContent> {
    const manifestPath = join(directory, 'audio', language, AUDIO_MANIFEST_FILE_NAME);
    return localizeContent(source, language, await readDataFile(manifestPath, audioManifestSchema));
  }

  const english = await loadLanguage('en');
  const contentByLanguage = new Map([
    ['en', english],
    ['sw', await loadLanguage('sw')],
  ]);

  const filesByPath = new Map<string, ContentFile>();
  for (const path of new Set([...contentByLanguage.values()].flatMap(listPaths))) {
    filesByPath.set(path, await describeFile(directory, path));
  }

  return {
    directory,
    version: calculateVersion([...contentByLanguage.values(), ...filesByPath.values()]),
    modules: english.modules,

    getLearningContent(language, calendar) {
      const { modules, library: allItems } = contentByLanguage.get(language) ?? english;
      const calendarSeasons = listSeasons(calendar);
      const library = allItems
        .map((item) => ({
          ...item,
          seasons: item.seasons.filter((season) => calendarSeasons.includes(season)),
        }))
        .filter(({ seasons }) => seasons.length > 0);
      const files = listPaths({ modules, library }).map((path) => filesByPath.get(path)!);
      return { modules, library, files };
    },

    getFile: (path) => filesByPath.get(path),

    gradeAttempt({ moduleId, moduleVersion, answers }) {
      const module = source.modules.find(({ id }) => id === moduleId);
      if (module?.version === moduleVersion) return gradeQuiz(module, answers);
      const answerKey = module?.retiredAnswerKeys[moduleVersion];
      if (!answerKey) return null;
      return gradeQuiz({ quiz: answerKey.map((correctIndex) => ({ correctIndex })) }, answers);
    },
  };
}
