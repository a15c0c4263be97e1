import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design-system';
import { useVoice } from '@/providers/voice-provider';

import { PadStep } from './pad-step';
import type { StepFrame } from './step-screen';

interface AgeStepProps extends StepFrame {
  /** The typed age in months. */
  text: string;
  onChange: (text: string) => void;
  onNext: () => void;
}

export function AgeStep({ text, onChange, onNext, ...frame }: AgeStepProps): ReactElement {
  const { t } = useTranslation();
  const voice = useVoice();
  const [isSubmitted, setIsSubmitted] = useState(false);

  function handleNext(): void {
    setIsSubmitted(true);
    if (text === '') return voice.speak('assessment.voice.ageMissing');
    voice.speakNotice([Number(text), 'common.voice.months']);
    onNext();
  }

  return (
    <PadStep
      {...frame}
      promptKey="assessment.voice.age"
      errorKey={isSubmitted && text === '' ? 'assessment.voice.ageMissing' : null}
      picture="birthday"
      label={t('assessment.age.title')}
      unit={t('common.voice.months')}
      pad={{ value: text, onChange, maxLength: 2 }}
      footer={<Button icon="next" label={t('common.next')} onPress={handleNext} />}
    />
  );
}
