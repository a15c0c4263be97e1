import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/design-system';
import { useAssessmentForm } from '@/hooks/assessment/use-assessment-form';
import { EMPTY_ANSWERS } from '@/services/assessment/assessment-form';
import {
  DEFAULT_MUAC_PREFERENCES,
  type MuacPreferences,
} from '@/services/assessment/muac-preferences';
import type { Findings } from '@domain/assessment-result';

import { QuickResult } from './result/quick-result';
import { AgeStep } from './steps/age-step';
import { DangerSignsStep } from './steps/danger-signs-step';
import { MuacStep } from './steps/muac-step';
import { OedemaStep } from './steps/oedema-step';
import { StepMarkers } from './steps/step-markers';

/** Age, oedema, danger signs and MUAC, without a database: it works while the app is locked. */
export function QuickCheckScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useAssessmentForm(EMPTY_ANSWERS);
  const [stepNumber, setStepNumber] = useState(1);
  const [ageText, setAgeText] = useState('');
  const [findings, setFindings] = useState<Findings | null>(null);
  // The pad comes first, because nothing can remember a denied camera or a print check.
  const [preferences, setPreferences] = useState<MuacPreferences>({
    ...DEFAULT_MUAC_PREFERENCES,
    method: 'manual',
  });
  const ageMonths = Number(ageText);
  const showResult = form.handleSubmit((answers) => setFindings({ ...answers, ageMonths }));

  if (findings) return <QuickResult findings={findings} onBack={() => setFindings(null)} />;

  const stepProps = {
    title: (
      <>
        <Text role="heading" variant="label" scaleLimit="fixed" numberOfLines={1}>
          {t('assessment.quickCheck')}
        </Text>
        <StepMarkers stepNumber={stepNumber} />
      </>
    ),
    onBack: stepNumber > 1 ? () => setStepNumber(stepNumber - 1) : undefined,
    onNext: () => setStepNumber(stepNumber + 1),
  };
  if (stepNumber === 1) return <AgeStep {...stepProps} text={ageText} onChange={setAgeText} />;
  if (stepNumber === 2) return <OedemaStep {...stepProps} form={form} />;
  if (stepNumber === 3) return <DangerSignsStep {...stepProps} form={form} />;
  return (
    <MuacStep
      {...stepProps}
      form={form}
      ageMonths={ageMonths}
      preferences={preferences}
      onPreferencesChange={setPreferences}
      onNext={() => void showResult()}
    />
  );
}
