import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  Field,
  SegmentedControl,
  Stepper,
  Text,
  useSizeByHeight,
} from '@/design-system';
import { useFormField } from '@/hooks/children/use-form-field';
import { useDateFormat } from '@/hooks/locale/use-date-format';
import { useToday } from '@/hooks/records/use-today';
import { useServices } from '@/providers/services-provider';
import { useVoice } from '@/providers/voice-provider';
import type { CalendarDate } from '@domain/calendar-date';
import { calculateAgeMonths, estimateBirthDate } from '@domain/child-age';

import { DraftPortrait } from './draft-portrait';
import { type StepProps, StepScreen, stepStyles } from './step-screen';

const MONTHS_PER_YEAR = 12;
const MAX_AGE_YEARS = 9;

export function BirthStep(props: StepProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { formatDate } = useDateFormat();
  const voice = useVoice();
  const today = useToday();
  const portraitSize = useSizeByHeight({ compact: 64, regular: 96, tall: 128 });
  const { value: birth, setValue, error } = useFormField(props.form, 'birth');
  const exactDate = birth?.isEstimated === false ? birth.date : null;
  const [input, setInput] = useState(exactDate ? 'date' : 'age');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const ageMonths = birth && calculateAgeMonths(birth.date, today);
  const yearCount = Math.floor((ageMonths ?? 0) / MONTHS_PER_YEAR);
  const monthCount = (ageMonths ?? 0) % MONTHS_PER_YEAR;

  function setBirth(date: CalendarDate, isEstimated: boolean): void {
    setValue({ date, isEstimated });
    if (date <= today) voice.speak([calculateAgeMonths(date, today), 'common.voice.months']);
  }

  const setAge = (years: number, months: number): void =>
    setBirth(estimateBirthDate(years * MONTHS_PER_YEAR + months, today), true);

  return (
    <StepScreen {...props}>
      <View style={[stepStyles.picture, stepStyles.row]}>
        <DraftPortrait draft={props.form.draft} size={portraitSize} />
        {ageMonths !== null && error === undefined && (
          <Text variant="title" scaleLimit="fixed">
            {t('common.ageMonths', { count: ageMonths })}
          </Text>
        )}
      </View>
      <SegmentedControl
        label={t('children.form.steps.birth')}
        options={[
          { value: 'age', label: t('children.form.estimatedAge'), icon: 'birthday' },
          { value: 'date', label: t('children.form.birthDate'), icon: 'calendar' },
        ]}
        value={input}
        onChange={(selectedInput) => {
          setInput(selectedInput);
          setIsPickerOpen(selectedInput === 'date' && exactDate === null);
        }}
      />
      <Field error={error}>
        {input === 'age' ? (
          <Card>
            <Stepper
              value={birth && yearCount}
              min={0}
              max={MAX_AGE_YEARS}
              icon="birthday"
              unit={t('children.form.years', { count: yearCount })}
              decrementLabel={t('children.form.removeYear')}
              incrementLabel={t('children.form.addYear')}
              onChange={(years) => setAge(years, monthCount)}
            />
            <Stepper
              value={birth && monthCount}
              min={0}
              max={MONTHS_PER_YEAR - 1}
              icon="month"
              unit={t('children.form.months', { count: monthCount })}
              decrementLabel={t('children.form.removeMonth')}
              incrementLabel={t('children.form.addMonth')}
              onChange={(months) => setAge(yearCount, months)}
            />
          </Card>
        ) : (
          <Card>
            <Button
              icon="calendar"
              variant="secondary"
              size="large"
              label={exactDate ? formatDate(exactDate) : t('children.form.chooseDate')}
              onPress={() => setIsPickerOpen(true)}
            />
            {isPickerOpen && (
              <DatePicker
                label={t('children.form.chooseDate')}
                value={birth?.date ?? today}
                minimumDate={estimateBirthDate((MAX_AGE_YEARS + 1) * MONTHS_PER_YEAR, today)}
                maximumDate={today}
                onChange={(date) => setBirth(date, false)}
                onClose={() => setIsPickerOpen(false)}
              />
            )}
          </Card>
        )}
      </Field>
    </StepScreen>
  );
}
