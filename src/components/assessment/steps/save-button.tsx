import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design-system';
import type { AssessmentFlow } from '@/hooks/assessment/use-assessment-flow';
import { useSaveAssessment } from '@/hooks/assessment/use-save-assessment';
import type { AssessmentStep } from '@/services/assessment/assessment-draft';
import type { AssessmentAnswers, ValidAnswers } from '@/services/assessment/assessment-form';
import type { AssessmentSubject } from '@/services/assessment/assessment-subject';
import type { Assessment } from '@domain/records';

import type { BodyMeasurement } from './body-measurements';
import { RemeasureSheet } from './remeasure-sheet';
import { ValueCard } from './value-card';

const STEP_BY_FIELD: [keyof AssessmentAnswers, AssessmentStep][] = [
  ['oedema', 'oedema'],
  ['muacMm', 'muac'],
  ['weightKg', 'weight'],
  ['heightCm', 'height'],
];

export interface SaveButtonProps {
  subject: AssessmentSubject;
  flow: AssessmentFlow;
  measurements: BodyMeasurement[];
  isImplausible: (answers: ValidAnswers) => boolean;
  onSaved: (assessment: Assessment) => void;
}

/** Questions implausible answers, then saves. It holds that state, so a save re-renders only this. */
export function SaveButton({
  subject,
  flow,
  measurements,
  isImplausible,
  onSaved,
}: SaveButtonProps): ReactElement {
  const { t } = useTranslation();
  const { isSlow, save } = useSaveAssessment(subject, onSaved);
  const [doubtfulAnswers, setDoubtfulAnswers] = useState<ValidAnswers | null>(null);
  const answers = flow.form.getValues();

  const submit = flow.form.handleSubmit(
    (validAnswers) =>
      isImplausible(validAnswers) ? setDoubtfulAnswers(validAnswers) : save(validAnswers),
    (errors) => flow.setStep(STEP_BY_FIELD.find(([name]) => errors[name])?.[1] ?? 'oedema'),
  );

  return (
    <>
      <Button
        icon="check"
        label={t('common.save')}
        loading={isSlow}
        onPress={() => void submit()}
      />
      {doubtfulAnswers && (
        <RemeasureSheet
          messageKey="assessment.voice.implausible"
          onClose={() => setDoubtfulAnswers(null)}
          onRemeasure={() => flow.setStep(answers.weightKg ? 'weight' : 'height')}
          onKeep={() => {
            setDoubtfulAnswers(null);
            void save(doubtfulAnswers);
          }}
        >
          {measurements.map(({ name, picture, labelKey, unitKey }) => (
            <ValueCard
              key={name}
              picture={picture}
              label={t(labelKey)}
              value={answers[name]}
              unit={t(unitKey)}
            />
          ))}
        </RemeasureSheet>
      )}
    </>
  );
}
