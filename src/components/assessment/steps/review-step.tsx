import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ChoiceCard, IconDisc, Picture, Text, useSizeByHeight } from '@/design-system';
import type { AssessmentFlow } from '@/hooks/assessment/use-assessment-flow';
import type { AssessmentStep } from '@/services/assessment/assessment-draft';
import type { AssessmentAnswers, ValidAnswers } from '@/services/assessment/assessment-form';
import { buildMuacPrompt } from '@/services/voice/muac-prompt';

import { AnswerSummary } from './answer-summary';
import type { BodyMeasurement } from './body-measurements';
import { RemeasureSheet } from './remeasure-sheet';
import { type StepFrame, StepScreen } from './step-screen';
import { stepStyles } from './step-styles';
import { ValueCard } from './value-card';
import { MeasuredValue } from '../measured-value';

const STEP_BY_FIELD: [keyof AssessmentAnswers, AssessmentStep][] = [
  ['oedema', 'oedema'],
  ['muacMm', 'muac'],
  ['weightKg', 'weight'],
  ['heightCm', 'height'],
];

interface ReviewStepProps extends StepFrame {
  flow: AssessmentFlow;
  measurements: BodyMeasurement[];
  isImplausible: (answers: ValidAnswers) => boolean;
}

/** Shows the answers, offers the optional weight and height, and saves. */
export function ReviewStep({
  flow,
  measurements,
  isImplausible,
  ...frame
}: ReviewStepProps): ReactElement {
  const { t } = useTranslation();
  const pictureSize = useSizeByHeight({ compact: 64, regular: 92, tall: 132 });
  const [doubtfulAnswers, setDoubtfulAnswers] = useState<ValidAnswers | null>(null);
  const answers = flow.form.getValues();

  const submit = flow.form.handleSubmit(
    (validAnswers) =>
      isImplausible(validAnswers) ? setDoubtfulAnswers(validAnswers) : flow.save(validAnswers),
    (errors) => flow.setStep(STEP_BY_FIELD.find(([name]) => errors[name])?.[1] ?? 'oedema'),
  );

  return (
    <StepScreen
      {...frame}
      prompt={[
        ...buildMuacPrompt(answers.muacMm ? Number(answers.muacMm) : null),
        'assessment.voice.review',
      ]}
      footer={
        <Button
          icon="check"
          label={t('common.save')}
          loading={flow.isSaving}
          onPress={() => void submit()}
        />
      }
    >
      <AnswerSummary answers={answers} onEdit={flow.setStep} />
      <Text variant="captionStrong" tone="muted">
        {t('assessment.review.optional')}
      </Text>
      <View style={stepStyles.row}>
        {measurements.map(({ step, name, picture, labelKey, unitKey }) => (
          <ChoiceCard
            key={step}
            layout="column"
            label={t(labelKey)}
            picture={<Picture name={picture} size={pictureSize} />}
            onPress={() => flow.setStep(step)}
          >
            <View style={stepStyles.centered}>
              {answers[name] ? (
                <MeasuredValue variant="title" value={answers[name]} unit={t(unitKey)} />
              ) : (
                <IconDisc icon="add" size={36} />
              )}
            </View>
          </ChoiceCard>
        ))}
      </View>
      {doubtfulAnswers && (
        <RemeasureSheet
          messageKey="assessment.voice.implausible"
          onClose={() => setDoubtfulAnswers(null)}
          onRemeasure={() => flow.setStep(answers.weightKg ? 'weight' : 'height')}
          onKeep={() => {
            setDoubtfulAnswers(null);
            void flow.save(doubtfulAnswers);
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
    </StepScreen>
  );
}
