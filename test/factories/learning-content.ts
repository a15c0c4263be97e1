import { createHash } from 'node:crypto';

import {
  type LearningContent,
  type LibraryItem,
  listLibraryPaths,
  listModulePaths,
  type Module,
  type Narration,
  type Question,
} from '../../domain/learning-content';
import { listSeasons } from '../../domain/seasons';

/** The bytes of a stub file follow from its path, so a test needs no file table. */
const getStubBytes = (path: string) => new TextEncoder().encode(`<svg id="${path}"></svg>`);

export async function fetchStubContentFile({ url }: { url: string }) {
  return getStubBytes(url.split('/content/files/')[1]!);
}

/** Three captions of 20 seconds each: "<title> 1" to "<title> 3". */
export function buildNarration(id: string, title: string): Narration {
  return {
    id,
    title,
    audioPath: `audio/${id}.mp3`,
    durationSec: 60,
    imagePaths: [1, 2, 3].map((number) => `pictures/${id}-${number}.svg`),
    captions: [0, 1, 2].map((index) => ({
      text: `${title} ${index + 1}`,
      startSec: index * 20,
      isWarning: false,
    })),
  };
}

function buildQuestion(number: number): Question {
  const options = ['wrong', 'right', 'other'];
  return {
    id: `question-${number}`,
    prompt: `Question ${number}?`,
    promptAudio: `audio/question-${number}.mp3`,
    optionImages: options.map((option) => `pictures/${option}.svg`),
    optionLabels: options.map((option) => `The ${option} answer`),
    optionAudios: options.map((option) => `audio/${option}.mp3`),
    correctIndex: 1,
    explanation: `Explanation ${number}`,
    explanationAudio: `audio/explanation-${number}.mp3`,
  };
}

export function buildModule(overrides: Partial<Module> = {}): Module {
  const id = overrides.id ?? 'arm';
  return {
    id,
    title: 'Measure the arm',
    imagePath: `pictures/${id}.svg`,
    isCore: true,
    passMark: 80,
    version: 1,
    lessons: [buildNarration(`${id}-find`, 'Find'), buildNarration(`${id}-wrap`, 'Wrap')],
    quiz: [1, 2, 3, 4, 5].map(buildQuestion),
    ...overrides,
  };
}

export function buildLibraryItem(overrides: Partial<LibraryItem> = {}): LibraryItem {
  return {
    ...buildNarration(overrides.id ?? 'porridge', overrides.title ?? 'Porridge'),
    type: 'recipe',
    seasons: listSeasons('bimodal'),
    ingredients: ['Millet'],
    ingredientImages: ['pictures/millet.svg'],
    costLevel: 1,
    minAgeMonths: 6,
    ...overrides,
  };
}

/** Adds the file list that `fetchStubContentFile` satisfies. */
export function buildLearningContent(
  modules: Module[] = [buildModule()],
  library: LibraryItem[] = [buildLibraryItem()],
): LearningContent {
  const paths = new Set([...modules.flatMap(listModulePaths), ...listLibraryPaths(library)]);
  const files = [...paths].map((path) => ({
    path,
    sha256: createHash('sha256').update(getStubBytes(path)).digest('hex'),
    byteCount: getStubBytes(path).length,
  }));
  return { modules, library, files };
}
