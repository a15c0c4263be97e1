import type { ReactElement } from 'react';

import { ChildHeader } from '@/components/common/child-header';
import type { AssessmentStep } from '@/services/assessment/assessment-draft';
import { findConflictingMuac } from '@domain/assessment-history';
import { countDaysBetween } from '@domain/calendar-date';
import { calculateVisitZScores } from '@domain/visit-result';
import { calculateAgeMonths } from '@domain/child-age';
import { getMeasuringPosition, hasFlaggedScore } from '@domain/z-scores';

import { BodyMeasurementStep } from './steps/body-measurement-step';
import { listBodyMeasurements } from './steps/body-measurements';
import { DangerSignsStep } from './steps/danger-signs-step';
import { MuacStep } from './steps/muac-step';
import { OedemaStep } from './steps/oedema-step';
import { ReviewStep } from './steps/review-step';
import type { SaveButtonProps } from './steps/save-button';
import { StepMarkers } from './steps/step-markers';

const STEPS: Record<AssessmentStep, { stepNumber: number; previous?: AssessmentStep }> = {
  oedema: { stepNumber: 1 },
  dangerSigns: { stepNumber: 1, previous: 'oedema' },
  muac: { stepNumber: 2, previous: 'dangerSigns' },
  weight: { stepNumber: 3, previous: 'review' },
  height: { stepNumber: 3, previous: 'review' },
  review: { stepNumber: 4, previous: 'muac' },
};

type AssessmentStepsProps = Pick<SaveButtonProps, 'subject' | 'flow' | 'onSaved'>;

export function AssessmentSteps({ subject, flow, onSaved }: AssessmentStepsProps): ReactElement {
  const { form, step, setStep } = flow;
  const { stepNumber, previous } = STEPS[step];
  const frame = {
    title: (
      <ChildHeader child={subject.child}>
        <StepMarkers stepNumber={stepNumber} />
      </ChildHeader>
    ),
    onBack: previous && (() => setStep(previous)),
  };
  const date = flow.getVisitDate();
  const ageDays = countDaysBetween(subject.child.birthDate, date);
  const measurements = listBodyMeasurements(getMeasuringPosition(ageDays));

  switch (step) {
    case 'oedema':
      return <OedemaStep {...frame} form={form} onNext={() => setStep('dangerSigns')} />;
    case 'dangerSigns':
      return <DangerSignsStep {...frame} form={form} onNext={() => setStep('muac')} />;
    case 'muac':
      return (
        <MuacStep
          {...frame}
          form={form}
          ageMonths={calculateAgeMonths(subject.child.birthDate, date)}
          preferences={flow.preferences}
          onPreferencesChange={flow.setPreferences}
          findConflict={(muacMm) =>
            findConflictingMuac(muacMm, date, subject.assessments, subject.replaced?.id)
          }
          onNext={() => setStep('review')}
        />
      );
    case 'weight':
    case 'height':
      return (
        <BodyMeasurementStep
          key={step}
          {...frame}
          form={form}
          measurement={measurements[step === 'weight' ? 0 : 1]}
          onNext={() => setStep(step === 'weight' ? 'height' : 'review')}
        />
      );
    case 'review':
      return (
        <ReviewStep
          {...frame}
          subject={subject}
          flow={flow}
          measurements={measurements}
          onSaved={onSaved}
          isImplausible={(answers) => {
            const zScores = calculateVisitZScores(subject, answers, date);
            return zScores !== null && hasFlaggedScore(zScores);
          }}
        />
      );
  }
}
