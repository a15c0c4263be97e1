import * as z from 'zod';

import { sha256Schema, slugSchema } from './fields';
import { SEASONS, type Season } from './seasons';

const LIBRARY_ITEM_TYPES = ['foodGuide', 'recipe'] as const;

/** A younger baby takes breast milk only. */
export const MIN_FOOD_AGE_MONTHS = 6;

/** Relative to `GET /content/files/`, such as `pictures/tape-red.svg`. */
const contentPathSchema = z.string().regex(/^[a-z0-9-]+(\/[a-z0-9-]+)*\.(svg|mp3)$/);

const contentFileSchema = z
  .object({
    path: contentPathSchema,
    sha256: sha256Schema,
    byteCount: z.int().positive(),
  })
  .meta({ id: 'ContentFile' });

const captionSchema = z
  .object({
    text: z.string(),
    /** The audio position at which the caption and its picture appear. */
    startSec: z.number().min(0),
    /** The picture shows what not to do. */
    isWarning: z.boolean(),
  })
  .meta({ id: 'Caption' });

/** One audio file with pictures that follow it. `captions[i]` belongs to `imagePaths[i]`. */
const narrationSchema = z.object({
  id: slugSchema,
  title: z.string(),
  audioPath: contentPathSchema,
  durationSec: z.int().positive(),
  imagePaths: z.array(contentPathSchema),
  captions: z.array(captionSchema),
});

const lessonSchema = narrationSchema.meta({ id: 'Lesson' });

/** The three `option…` arrays have the same length and order. */
const questionSchema = z
  .object({
    id: slugSchema,
    prompt: z.string(),
    promptAudio: contentPathSchema,
    optionImages: z.array(contentPathSchema),
    optionLabels: z.array(z.string()),
    optionAudios: z.array(contentPathSchema),
    correctIndex: z.int().min(0),
    explanation: z.string(),
    explanationAudio: contentPathSchema,
  })
  .meta({ id: 'Question' });

export const moduleSchema = z
  .object({
    id: slugSchema,
    title: z.string(),
    imagePath: contentPathSchema,
    isCore: z.boolean(),
    /** A percentage. */
    passMark: z.int().min(1).max(100),
    version: z.int().min(1),
    lessons: z.array(lessonSchema),
    quiz: z.array(questionSchema),
  })
  .meta({ id: 'Module' });

/** The first picture is the cover. `ingredientImages[i]` shows `ingredients[i]`. */
export const libraryItemSchema = z
  .object({
    ...narrationSchema.shape,
    type: z.enum(LIBRARY_ITEM_TYPES),
    seasons: z.array(z.enum(SEASONS)),
    ingredients: z.array(z.string()),
    ingredientImages: z.array(contentPathSchema),
    costLevel: z.int().min(1).max(3),
    minAgeMonths: z.int().min(MIN_FOOD_AGE_MONTHS),
  })
  .meta({ id: 'LibraryItem' });

/** The part of `GET /content` for one language and one season calendar. */
export const learningContentSchema = z.object({
  modules: z.array(moduleSchema),
  library: z.array(libraryItemSchema),
  files: z.array(contentFileSchema),
});

export type ContentFile = z.infer<typeof contentFileSchema>;
export type Narration = z.infer<typeof narrationSchema>;
export type Lesson = z.infer<typeof lessonSchema>;
export type Question = z.infer<typeof questionSchema>;
export type Module = z.infer<typeof moduleSchema>;
export type LibraryItem = z.infer<typeof libraryItemSchema>;
export type LearningContent = z.infer<typeof learningContentSchema>;

/**
 * Returns the percentage of correct answers, rounded down so that rounding never passes a quiz.
 * `answers[i]` indexes the unshuffled options of question `i`; a missing answer is wrong.
 */
export function gradeQuiz(
  { quiz }: { quiz: readonly Pick<Question, 'correctIndex'>[] },
  answers: readonly number[],
): number {
  const correctCount = quiz.filter(({ correctIndex }, i) => answers[i] === correctIndex).length;
  return Math.floor((100 * correctCount) / quiz.length);
}

/** Returns the index of the caption that is shown at `positionSec`. */
export function findCaptionIndex({ captions }: Narration, positionSec: number): number {
  return Math.max(0, captions.filter(({ startSec }) => startSec <= positionSec).length - 1);
}

/** Returns each file that the module needs, once, with its cover first. */
export function listModulePaths({ imagePath, lessons, quiz }: Module): string[] {
  const lessonPaths = lessons.flatMap((lesson) => [...lesson.imagePaths, lesson.audioPath]);
  const quizPaths = quiz.flatMap((question) => [
    question.promptAudio,
    ...question.optionImages,
    ...question.optionAudios,
    question.explanationAudio,
  ]);
  return [...new Set([imagePath, ...lessonPaths, ...quizPaths])];
}

/** Returns each file that the items need, once. */
export function listLibraryPaths(items: readonly LibraryItem[]): string[] {
  return [
    ...new Set(
      items.flatMap((item) => [...item.imagePaths, ...item.ingredientImages, item.audioPath]),
    ),
  ];
}

export type LibraryFilter = {
  season: Season;
  type?: LibraryItem['type'];
  ageMonths?: number;
};

/** Returns the matching items, cheapest first. */
export function filterLibrary(
  items: readonly LibraryItem[],
  { season, type, ageMonths }: LibraryFilter,
): LibraryItem[] {
  return items
    .filter(
      (item) =>
        item.seasons.includes(season) &&
        (type === undefined || item.type === type) &&
        (ageMonths === undefined || item.minAgeMonths <= ageMonths),
    )
    .sort((first, second) => first.costLevel - second.costLevel);
}
