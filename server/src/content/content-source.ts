import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { parse } from 'yaml';
import * as z from 'zod';

import { slugSchema } from '@domain/fields';
import { libraryItemSchema, moduleSchema } from '@domain/learning-content';

export const CONTENT_LANGUAGES = ['en', 'sw'] as const;

export type ContentLanguage = (typeof CONTENT_LANGUAGES)[number];

const MIN_SLIDE_COUNT = 3;
const MIN_QUESTION_COUNT = 5;

// Strict, because an unquoted comma inside YAML braces cuts the text and starts a new key.
const textSchema = z.strictObject({ en: z.string().min(1), sw: z.string().min(1) });
const optionSchema = textSchema.extend({ picture: slugSchema });
const slideSchema = optionSchema.extend({ isWarning: z.boolean().default(false) });

const hasUniqueIds = (entries: { id: string }[]): boolean =>
  new Set(entries.map(({ id }) => id)).size === entries.length;
const UNIQUE_IDS_ERROR = 'Each id must be unique';

const narrationSourceSchema = z.strictObject({
  id: slugSchema,
  title: textSchema,
  slides: z.array(slideSchema).min(MIN_SLIDE_COUNT),
});

const questionSourceSchema = z
  .strictObject({
    id: slugSchema,
    prompt: textSchema,
    options: z.array(optionSchema).min(2).max(4),
    correctIndex: z.int().min(0),
    explanation: textSchema,
  })
  .refine(({ correctIndex, options }) => correctIndex < options.length, {
    path: ['correctIndex'],
    error: 'correctIndex must be less than the number of options',
  });

const moduleSourceSchema = z.strictObject({
  ...moduleSchema.pick({ id: true, version: true, isCore: true, passMark: true }).shape,
  picture: slugSchema,
  title: textSchema,
  lessons: z.array(narrationSourceSchema).min(1).refine(hasUniqueIds, UNIQUE_IDS_ERROR),
  quiz: z
    .array(questionSourceSchema)
    .min(MIN_QUESTION_COUNT)
    .refine(hasUniqueIds, UNIQUE_IDS_ERROR),
  /** The correct indexes of earlier versions, by version, for attempts that sync late. */
  retiredAnswerKeys: z.record(z.string(), z.array(z.int().min(0)).min(1)).default({}),
});

const libraryItemSourceSchema = narrationSourceSchema.extend({
  ...libraryItemSchema.pick({ type: true, costLevel: true, minAgeMonths: true }).shape,
  seasons: z.union([z.literal('all'), libraryItemSchema.shape.seasons.min(1)]),
  ingredients: z.array(slugSchema).min(1),
});

const ingredientsSchema = z.record(slugSchema, textSchema);

export type NarrationSource = z.infer<typeof narrationSourceSchema>;
export type QuestionSource = z.infer<typeof questionSourceSchema>;
export type ModuleSource = z.infer<typeof moduleSourceSchema>;
export type LibraryItemSource = z.infer<typeof libraryItemSourceSchema>;

export type ContentSource = {
  modules: ModuleSource[];
  library: LibraryItemSource[];
  ingredients: z.infer<typeof ingredientsSchema>;
};

/** Reads a YAML or JSON file. The error names the file and the field at fault. */
export async function readDataFile<Data>(path: string, schema: z.ZodType<Data>): Promise<Data> {
  const text = await readFile(path, 'utf8');
  try {
    return schema.parse(parse(text));
  } catch (error) {
    const detail = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`Invalid content file ${path}:\n${detail}`, { cause: error });
  }
}

async function readDataDirectory<Data extends { id: string }>(
  directory: string,
  schema: z.ZodType<Data>,
): Promise<Data[]> {
  const fileNames = (await readdir(directory)).filter((name) => name.endsWith('.yaml')).sort();
  const entries = await Promise.all(
    fileNames.map((name) => readDataFile(join(directory, name), schema)),
  );
  if (!hasUniqueIds(entries)) throw new Error(`Two files in ${directory} have the same id`);
  return entries;
}

/** Reads the text of every language. Modules and library items are in file name order. */
export async function readContentSource(contentDirectory: string): Promise<ContentSource> {
  return {
    modules: await readDataDirectory(join(contentDirectory, 'modules'), moduleSourceSchema),
    library: await readDataDirectory(join(contentDirectory, 'library'), libraryItemSourceSchema),
    ingredients: await readDataFile(join(contentDirectory, 'ingredients.yaml'), ingredientsSchema),
  };
}
