import type {
  ContentLanguage,
  ContentSource,
  ModuleSource,
  NarrationSource,
  QuestionSource,
} from './content-source';

/** The text of one audio file. A pause separates the passages. */
export type AudioClip = { name: string; passages: string[] };

export function getLessonClipName(module: ModuleSource, lesson: NarrationSource): string {
  return `${module.id}/lessons/${lesson.id}`;
}

export function getQuestionClipName(
  module: ModuleSource,
  question: QuestionSource,
  part: 'prompt' | 'explanation' | `option-${number}`,
): string {
  return `${module.id}/quiz/${question.id}-${part}`;
}

export function getLibraryClipName(item: NarrationSource): string {
  return `library/${item.id}`;
}

export function listAudioClips(source: ContentSource, language: ContentLanguage): AudioClip[] {
  const createClip = (name: string, texts: Record<ContentLanguage, string>[]): AudioClip => ({
    name,
    passages: texts.map((text) => text[language]),
  });

  return [
    ...source.modules.flatMap((module) => [
      ...module.lessons.map((lesson) =>
        createClip(getLessonClipName(module, lesson), lesson.slides),
      ),
      ...module.quiz.flatMap((question) => [
        createClip(getQuestionClipName(module, question, 'prompt'), [question.prompt]),
        ...question.options.map((option, index) =>
          createClip(getQuestionClipName(module, question, `option-${index}`), [option]),
        ),
        createClip(getQuestionClipName(module, question, 'explanation'), [question.explanation]),
      ]),
    ]),
    ...source.library.map((item) => createClip(getLibraryClipName(item), item.slides)),
  ];
}
