import * as z from 'zod';

import { heightCmSchema, muacMmSchema, weightKgSchema } from '@domain/fields';
import { type Assessment, DANGER_SIGNS, MISSING_MUAC_REASONS } from '@domain/records';

/** A field holds the number pad's text, in which an empty string means "not measured". */
function createPadSchema(schema: z.ZodNumber): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text) => (text === '' ? null : Number(text)))
    .pipe(schema.nullable());
}

export const assessmentFormSchema = z
  .object({
    /** Null until the question is answered. */
    oedema: z.boolean().nullable().pipe(z.boolean()),
    dangerSigns: z.array(z.enum(DANGER_SIGNS)),
    muacMm: createPadSchema(muacMmSchema),
    missingMuacReason: z.enum(MISSING_MUAC_REASONS).nullable(),
    /** Null unless `muacMm` is a camera reading. */
    ocrConfidence: z.number().nullable(),
    weightKg: createPadSchema(weightKgSchema),
    heightCm: createPadSchema(heightCmSchema),
  })
  .refine(({ muacMm, missingMuacReason }) => (muacMm === null) !== (missingMuacReason === null), {
    path: ['muacMm'],
  });

export type AssessmentAnswers = z.input<typeof assessmentFormSchema>;
export type ValidAnswers = z.output<typeof assessmentFormSchema>;

export const EMPTY_ANSWERS: AssessmentAnswers = {
  oedema: null,
  dangerSigns: [],
  muacMm: '',
  missingMuacReason: null,
  ocrConfidence: null,
  weightKg: '',
  heightCm: '',
};

/** Returns the answers from which a correction of `assessment` starts. */
export function toAnswers(assessment: Assessment): AssessmentAnswers {
  return {
    oedema: assessment.oedema,
    dangerSigns: assessment.dangerSigns,
    muacMm: String(assessment.muacMm ?? ''),
    missingMuacReason: assessment.missingMuacReason,
    ocrConfidence: assessment.ocrConfidence,
    weightKg: String(assessment.weightKg ?? ''),
    heightCm: String(assessment.heightCm ?? ''),
  };
}
