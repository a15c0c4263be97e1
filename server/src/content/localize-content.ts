import type { LibraryItem, Module, Narration, Question } from '@domain/learning-content';
import { SEASONS } from '@domain/seasons';

import { getLessonClipName, getLibraryClipName, getQuestionClipName } from './audio-clips';
import type { AudioManifest } from './audio-manifest';
import type {
  ContentLanguage,
  ContentSource,
  LibraryItemSource,
  ModuleSource,
  NarrationSource,
  QuestionSource,
} from './content-source';

export type LocalizedContent = { modules: Module[]; library: LibraryItem[] };

const getPicturePath = (name: string): string => `pictures/${name}.svg`;

/** Turns the bilingual source into what the API serves in one language. */
export function localizeContent(
  source: ContentSource,
  language: ContentLanguage,
  manifest: AudioManifest,
): LocalizedContent {
  const getAudioPath = (clipName: string): string => `audio/${language}/${clipName}.mp3`;

  function localizeNarration({ id, title, slides }: NarrationSource, clipName: string): Narration {
    const timing = manifest[clipName];
    if (timing?.startsSec.length !== slides.length) {
      throw new Error(
        `${getAudioPath(clipName)} needs ${slides.length} startsSec in its manifest; run npm run generate:audio`,
      );
    }
    return {
      id,
      title: title[language],
      audioPath: getAudioPath(clipName),
      durationSec: Math.ceil(timing.durationSec),
      imagePaths: slides.map(({ picture }) => getPicturePath(picture)),
      captions: slides.map((slide, index) => ({
        text: slide[language],
        startSec: timing.startsSec[index]!,
        isWarning: slide.isWarning,
      })),
    };
  }

  function localizeQuestion(module: ModuleSource, question: QuestionSource): Question {
    return {
      id: question.id,
      prompt: question.prompt[language],
      promptAudio: getAudioPath(getQuestionClipName(module, question, 'prompt')),
      optionImages: question.options.map(({ picture }) => getPicturePath(picture)),
      optionLabels: question.options.map((option) => option[language]),
      optionAudios: question.options.map((_, index) =>
        getAudioPath(getQuestionClipName(module, question, `option-${index}`)),
      ),
      correctIndex: question.correctIndex,
      explanation: question.explanation[language],
      explanationAudio: getAudioPath(getQuestionClipName(module, question, 'explanation')),
    };
  }

  function localizeModule(module: ModuleSource): Module {
    return {
      id: module.id,
      title: module.title[language],
      imagePath: getPicturePath(module.picture),
      isCore: module.isCore,
      passMark: module.passMark,
      version: module.version,
      lessons: module.lessons.map((lesson) =>
        localizeNarration(lesson, getLessonClipName(module, lesson)),
      ),
      quiz: module.quiz.map((question) => localizeQuestion(module, question)),
    };
  }

  function localizeLibraryItem(item: LibraryItemSource): LibraryItem {
    return {
      ...localizeNarration(item, getLibraryClipName(item)),
      type: item.type,
      seasons: item.seasons === 'all' ? [...SEASONS] : item.seasons,
      ingredients: item.ingredients.map((key) => {
        const name = source.ingredients[key];
        if (!name) throw new Error(`Ingredient ${key} of ${item.id} is not in ingredients.yaml`);
        return name[language];
      }),
      ingredientImages: item.ingredients.map((key) => getPicturePath(`ingredient-${key}`)),
      costLevel: item.costLevel,
      minAgeMonths: item.minAgeMonths,
    };
  }

  return {
    modules: source.modules.map(localizeModule),
    library: source.library.map(localizeLibraryItem),
  };
}
