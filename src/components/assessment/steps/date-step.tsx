import { add } from 'date-fns/add';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type CalendarDate, toCalendarDate } from '@domain/calendar-date';
import { Button, Card, Picture, Stepper, Text, useSizeByHeight } from '@/design-system';
import { useDateFormat } from '@/hooks/locale/use-date-format';
import { useVoice } from '@/providers/voice-provider';
import type { PromptSegment } from '@/services/voice/prompt';

import { type StepFrame, StepScreen } from './step-screen';
import { stepStyles } from './step-styles';

const UNITS = ['day', 'month', 'year'] as const;
type DateUnit = (typeof UNITS)[number];

function splitDate(date: CalendarDate): Record<DateUnit, number> {
  const instant = parseISO(date);
  return { day: instant.getDate(), month: instant.getMonth() + 1, year: instant.getFullYear() };
}

function buildUnitPrompt(date: CalendarDate, unit: DateUnit): PromptSegment[] {
  const value = splitDate(date)[unit];
  return [`assessment.voice.${unit}`, unit === 'year' ? { digits: String(value) } : value];
}

interface DateStepProps extends StepFrame {
  suggestedDate: CalendarDate;
  onConfirm: (date: CalendarDate) => void;
}

/** Asks for today's date, on which the child's age and the next visit depend. */
export function DateStep({ suggestedDate, onConfirm, ...frame }: DateStepProps): ReactElement {
  const { t } = useTranslation();
  const pictureSize = useSizeByHeight({ compact: 96, regular: 96, tall: 176 });
  const voice = useVoice();
  const { formatMonth } = useDateFormat();
  const [date, setDate] = useState(suggestedDate);
  const parts = splitDate(date);

  function changeUnit(unit: DateUnit, value: number): void {
    const nextDate = toCalendarDate(add(parseISO(date), { [`${unit}s`]: value - parts[unit] }));
    setDate(nextDate);
    voice.speak(buildUnitPrompt(nextDate, unit));
  }

  return (
    <StepScreen
      {...frame}
      prompt={['assessment.voice.date', ...UNITS.flatMap((unit) => buildUnitPrompt(date, unit))]}
      footer={
        <Button icon="check" label={t('assessment.date.confirm')} onPress={() => onConfirm(date)} />
      }
    >
      <View style={stepStyles.stage}>
        <View style={stepStyles.centeredRow}>
          <Picture name="calendar" size={pictureSize} />
          <Text role="heading" variant="heading" style={stepStyles.flexible}>
            {t('assessment.date.title')}
          </Text>
        </View>
      </View>
      <Card>
        {UNITS.map((unit) => (
          <Stepper
            key={unit}
            value={parts[unit]}
            // A day or month that passes its end carries into the next unit.
            min={0}
            max={Infinity}
            unit={unit === 'month' ? formatMonth(date) : t(`assessment.date.${unit}`)}
            decrementLabel={t('assessment.date.earlier', { unit: t(`assessment.date.${unit}`) })}
            incrementLabel={t('assessment.date.later', { unit: t(`assessment.date.${unit}`) })}
            onChange={(value) => changeUnit(unit, value)}
          />
        ))}
      </Card>
    </StepScreen>
  );
}
