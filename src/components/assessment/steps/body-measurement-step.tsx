import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design-system';
import { useFieldCheck } from '@/hooks/assessment/use-field-check';
import { useVoice } from '@/providers/voice-provider';

import type { BodyMeasurement } from './body-measurements';
import { PadStep } from './pad-step';
import type { StepProps } from './step-screen';

export function BodyMeasurementStep({
  measurement,
  form,
  onNext,
  ...frame
}: StepProps & { measurement: BodyMeasurement }): ReactElement {
  const { t } = useTranslation();
  const voice = useVoice();
  const text = useWatch({ control: form.control, name: measurement.name });
  const { errorKey, checkField } = useFieldCheck(form, measurement.name);

  function handleChange(nextText: string): void {
    form.setValue(measurement.name, nextText);
    form.clearErrors(measurement.name);
  }

  async function handleNext(): Promise<void> {
    if (!(await checkField())) return;
    if (text) voice.speakNotice([Number(text), measurement.spokenUnitKey]);
    onNext();
  }

  return (
    <PadStep
      {...frame}
      promptKey={measurement.promptKey}
      errorKey={errorKey}
      picture={measurement.picture}
      label={t(measurement.labelKey)}
      unit={t(measurement.unitKey)}
      pad={{
        value: text,
        onChange: handleChange,
        maxLength: measurement.maxLength,
        decimalLabel: t('common.decimalPoint'),
      }}
      footer={
        <Button
          icon={text ? 'next' : 'skip'}
          label={t(text ? 'common.next' : 'assessment.skip')}
          onPress={handleNext}
        />
      }
    />
  );
}
