import type { PromptSegment } from '@/services/voice/prompt';
import { buildRelativeDatePrompt } from '@/services/voice/relative-date-prompt';
import { getDisplayStatus } from '@domain/assessment-result';
import { type CalendarDate, toCalendarDate } from '@domain/calendar-date';
import type { GrowthMetric, GrowthPoint } from '@domain/growth-series';

const SPOKEN_UNIT_KEYS = {
  muacMm: 'common.voice.millimetres',
  weightKg: 'common.voice.kilograms',
  heightCm: 'common.voice.centimetres',
} as const;

/** Says the point's value, when it was taken, and what was found or done at that visit. */
export function buildPointPrompt(
  { assessment, value, isReferred }: GrowthPoint,
  metric: GrowthMetric,
  today: CalendarDate,
): PromptSegment[] {
  const segments: PromptSegment[] =
    value === null
      ? [`growth.voice.${assessment.missingMuacReason ?? 'cannotMeasure'}`]
      : [value, SPOKEN_UNIT_KEYS[metric]];
  if (metric === 'muacMm') segments.push(`children.voice.status.${getDisplayStatus(assessment)}`);
  segments.push(...buildRelativeDatePrompt(toCalendarDate(assessment.takenAt), today));
  if (assessment.oedema) segments.push('growth.voice.oedema');
  if (isReferred) segments.push('growth.voice.referred');
  return segments;
}
