import anyAscii from 'any-ascii';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarDate } from '@domain/calendar-date';
import type { Urgency } from '@domain/records';

import {
  MAX_CHILD_NAME_LENGTH,
  type Placeholder,
  PLACEHOLDER_PATTERN,
  SEGMENT_LENGTH,
  type SmsKind,
  type SmsTemplates,
} from './message-templates';

export interface MessageFields {
  kind: SmsKind;
  urgency: Urgency;
  childName: string;
  centreName: string | null;
  dueDate: CalendarDate;
  visitDate: CalendarDate;
}

/** Symbols are removed before transliteration, which would otherwise spell out each emoji. */
function toAsciiWords(name: string): string[] {
  const letters = name.normalize('NFC').replace(/[^\p{L}\p{M}\p{Nd}'’.-]/gu, ' ');
  return anyAscii(letters)
    .replace(/[^A-Za-z0-9'. -]/g, '')
    .split(' ')
    .filter((word) => /[A-Za-z0-9]/.test(word));
}

function formatDate(date: CalendarDate): string {
  return format(parseISO(date), 'dd/MM');
}

/** Returns one ASCII segment. The centre's name is truncated to the characters that remain. */
export function renderMessage(templates: SmsTemplates, fields: MessageFields): string {
  const template =
    templates[fields.kind === 'reminder' ? 'reminder' : (`${fields.urgency}Referral` as const)];
  const [firstName = templates.unnamedChild] = toAsciiWords(fields.childName);
  const centreName = toAsciiWords(fields.centreName ?? '').join(' ') || templates.unnamedCentre;

  const fillTemplate = (centre: string): string => {
    const values: Record<Placeholder, string> = {
      child: firstName.slice(0, MAX_CHILD_NAME_LENGTH),
      centre,
      dueDate: formatDate(fields.dueDate),
      visitDate: formatDate(fields.visitDate),
    };
    return template.replace(PLACEHOLDER_PATTERN, (_match, name: Placeholder) => values[name]);
  };

  const remainingLength = SEGMENT_LENGTH - fillTemplate('').length;
  return fillTemplate(centreName.slice(0, remainingLength).trimEnd());
}
