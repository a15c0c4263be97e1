import * as z from 'zod';

export const SMS_KINDS = ['referral', 'reminder'] as const;

export type SmsKind = (typeof SMS_KINDS)[number];

export const SEGMENT_LENGTH = 160;
export const MAX_CHILD_NAME_LENGTH = 15;
export const PLACEHOLDER_PATTERN = /\{(child|centre|dueDate|visitDate)\}/g;

const MIN_CENTRE_NAME_LENGTH = 24;

/** The printable ASCII characters that take one GSM 03.38 septet each. */
const GSM_ASCII_PATTERN = /^[ -Z_a-z]+$/;

const PLACEHOLDER_LENGTHS = {
  child: MAX_CHILD_NAME_LENGTH,
  centre: MIN_CENTRE_NAME_LENGTH,
  dueDate: 'dd/MM'.length,
  visitDate: 'dd/MM'.length,
};

export type Placeholder = keyof typeof PLACEHOLDER_LENGTHS;

const CHARACTER_ERROR = 'Use only unaccented letters, digits and ordinary punctuation';

function fillToReservedLength(template: string): string {
  return template.replace(PLACEHOLDER_PATTERN, (_match, name: Placeholder) =>
    'x'.repeat(PLACEHOLDER_LENGTHS[name]),
  );
}

function createTemplateSchema(placeholders: Placeholder[]): z.ZodString {
  const expectedList = placeholders.map((name) => `{${name}}`).sort();
  return z
    .string()
    .refine(
      (template) => [...(template.match(/\{.*?\}/g) ?? [])].sort().join() === expectedList.join(),
      `Use each of ${expectedList.join(', ')} once, and no other placeholder`,
    )
    .refine((template) => GSM_ASCII_PATTERN.test(fillToReservedLength(template)), CHARACTER_ERROR)
    .refine(
      (template) => fillToReservedLength(template).length <= SEGMENT_LENGTH,
      `Shorten the text: with names and dates it exceeds ${SEGMENT_LENGTH} characters`,
    );
}

/** Templates that pass this schema render as one segment for any names. */
export const smsTemplatesSchema = z.object({
  urgentReferral: createTemplateSchema(['child', 'centre', 'dueDate', 'visitDate']),
  routineReferral: createTemplateSchema(['child', 'centre', 'dueDate', 'visitDate']),
  reminder: createTemplateSchema(['child', 'centre', 'dueDate']),
  /** Replaces `{child}` when the child has no typed name. */
  unnamedChild: z.string().max(MAX_CHILD_NAME_LENGTH).regex(GSM_ASCII_PATTERN, CHARACTER_ERROR),
  /** Replaces `{centre}` when the referral names none. */
  unnamedCentre: z.string().max(MIN_CENTRE_NAME_LENGTH).regex(GSM_ASCII_PATTERN, CHARACTER_ERROR),
});

export type SmsTemplates = z.infer<typeof smsTemplatesSchema>;

/** No template states a diagnosis, because caregivers share phones. */
export const BUILT_IN_SMS_TEMPLATES = {
  en: {
    urgentReferral:
      'Please take {child} to {centre} now, by {dueDate} at the latest. Your health worker will visit you on {visitDate}.',
    routineReferral:
      'Please take {child} to {centre} by {dueDate}. Your health worker will visit you on {visitDate}.',
    reminder:
      'If you have not gone yet, please take {child} to {centre} now. Date to go by: {dueDate}.',
    unnamedChild: 'your child',
    unnamedCentre: 'a health centre',
  },
  sw: {
    urgentReferral:
      'Tafadhali mpeleke {child} {centre} sasa, isizidi tarehe {dueDate}. Mhudumu wa afya atakutembelea tarehe {visitDate}.',
    routineReferral:
      'Tafadhali mpeleke {child} {centre} ifikapo tarehe {dueDate}. Mhudumu wa afya atakutembelea tarehe {visitDate}.',
    reminder:
      'Kama bado hujaenda, tafadhali mpeleke {child} {centre} sasa. Tarehe ya mwisho: {dueDate}.',
    unnamedChild: 'mtoto wako',
    unnamedCentre: 'kituo cha afya',
  },
} satisfies Record<string, SmsTemplates>;

/** Returns the templates of the first of `languages` that has any, and English if none has. */
export function getSmsTemplates(
  languages: string[],
  packTemplates: Record<string, SmsTemplates>,
): SmsTemplates {
  const templates = new Map(Object.entries({ ...BUILT_IN_SMS_TEMPLATES, ...packTemplates }));
  return languages.map((code) => templates.get(code)).find(Boolean) ?? BUILT_IN_SMS_TEMPLATES.en;
}
