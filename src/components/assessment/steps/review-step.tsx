import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceCard, IconDisc, Picture, Text, useSizeByHeight } from '@/design-system';
import { buildMuacPrompt } from '@/services/voice/muac-prompt';

import { AnswerSummary } from './answer-summary';
import { SaveButton, type SaveButtonProps } from './save-button';
import { type StepFrame, StepScreen } from './step-screen';
import { stepStyles } from './step-styles';
import { MeasuredValue } from '../measured-value';

type ReviewStepProps = StepFrame & SaveButtonProps;

/** Shows the answers, offers the optional weight and height, and saves. */
export function ReviewStep({
  subject,
  flow,
  measurements,
  isImplausible,
  onSaved,
  ...frame
}: ReviewStepProps): ReactElement {
  const { t } = useTranslation();
  const pictureSize = useSizeByHeight({ compact: 64, regular: 92, tall: 132 });
  const answers = flow.form.getValues();

  return (
    <StepScreen
      {...frame}
      prompt={[
        ...buildMuacPrompt(answers.muacMm ? Number(answers.muacMm) : null),
        'assessment.voice.review',
      ]}
      footer={
        <SaveButton
          subject={subject}
          flow={flow}
          measurements={measurements}
          isImplausible={isImplausible}
          onSaved={onSaved}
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
    </StepScreen>
  );
}
