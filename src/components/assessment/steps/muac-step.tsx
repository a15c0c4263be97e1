import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { VoiceKey } from '@/locales';
import { useVoice } from '@/providers/voice-provider';
import type { AssessmentAnswers } from '@/services/assessment/assessment-form';
import type { MuacPreferences } from '@/services/assessment/muac-preferences';

import { MuacPad } from './muac-pad';
import { MuacProblemSheet } from './muac-problem-sheet';
import { RemeasureSheet } from './remeasure-sheet';
import type { StepProps } from './step-screen';
import { ValueCard } from './value-card';
import { CameraStep } from '../camera/camera-step';

type MuacAnswer = Pick<AssessmentAnswers, 'muacMm' | 'missingMuacReason' | 'ocrConfidence'>;

interface MuacStepProps extends StepProps {
  ageMonths: number;
  preferences: MuacPreferences;
  onPreferencesChange: (preferences: MuacPreferences) => void;
  /** Returns an earlier MUAC that makes `muacMm` doubtful, or null. */
  findConflict?: (muacMm: number) => number | null;
}

/** Takes the MUAC by camera or number pad, or the reason why there is none. */
export function MuacStep({
  form,
  ageMonths,
  preferences,
  onPreferencesChange,
  findConflict,
  onNext,
  ...frame
}: MuacStepProps): ReactElement {
  const { t } = useTranslation();
  const voice = useVoice();
  // A value that was already given is shown on the pad, where it can be kept or changed.
  const [method, setMethod] = useState(form.getValues('muacMm') ? 'manual' : preferences.method);
  const [isProblemOpen, setIsProblemOpen] = useState(false);
  const [conflict, setConflict] = useState<{ previousMm: number; muacMm: number } | null>(null);
  const [padReasonKey, setPadReasonKey] = useState<VoiceKey>();
  const [attemptNumber, setAttemptNumber] = useState(1);

  function setAnswer(answer: Partial<MuacAnswer>): void {
    form.setValue('missingMuacReason', answer.missingMuacReason ?? null);
    form.setValue('ocrConfidence', answer.ocrConfidence ?? null);
    form.setValue('muacMm', answer.muacMm ?? '');
    form.clearErrors('muacMm');
  }

  function submitAnswer(): void {
    const text = form.getValues('muacMm');
    const previousMm = text ? findConflict?.(Number(text)) : null;
    if (previousMm) setConflict({ previousMm, muacMm: Number(text) });
    else onNext();
  }

  function openPad(reasonKey?: VoiceKey): void {
    setMethod('manual');
    setPadReasonKey(reasonKey);
    if (reasonKey) voice.speakNotice(reasonKey);
  }

  function chooseMethod(nextMethod: MuacPreferences['method']): void {
    setMethod(nextMethod);
    onPreferencesChange({ ...preferences, method: nextMethod });
  }

  const unit = t('common.millimetres');
  return (
    <>
      {method === 'camera' ? (
        <CameraStep
          key={attemptNumber}
          {...frame}
          isPrintChecked={preferences.isPrintChecked}
          onPrintChecked={() => onPreferencesChange({ ...preferences, isPrintChecked: true })}
          onConfirm={({ muacMm, confidence }) => {
            setAnswer({ muacMm: String(muacMm), ocrConfidence: confidence });
            submitAnswer();
          }}
          onPreferPad={(reasonKey) => {
            chooseMethod('manual');
            openPad(reasonKey);
          }}
          onTypeOnce={(reasonKey) => {
            setAnswer({});
            openPad(reasonKey);
          }}
          onProblem={() => setIsProblemOpen(true)}
        />
      ) : (
        <MuacPad
          {...frame}
          form={form}
          ageMonths={ageMonths}
          reasonKey={padReasonKey}
          onType={(muacMm) => setAnswer({ muacMm })}
          onNext={submitAnswer}
          onUseCamera={() => chooseMethod('camera')}
          onProblem={() => setIsProblemOpen(true)}
        />
      )}
      <MuacProblemSheet
        visible={isProblemOpen}
        onClose={() => setIsProblemOpen(false)}
        onSelect={(missingMuacReason) => {
          setAnswer({ missingMuacReason });
          onNext();
        }}
      />
      {conflict && (
        <RemeasureSheet
          messageKey="assessment.voice.remeasure"
          onKeep={onNext}
          onClose={() => setConflict(null)}
          onRemeasure={() => {
            setAnswer({});
            setConflict(null);
            setAttemptNumber(attemptNumber + 1);
          }}
        >
          <ValueCard
            picture="calendar"
            label={t('assessment.remeasure.previous')}
            value={conflict.previousMm}
            unit={unit}
          />
          <ValueCard
            picture="measureArm"
            label={t('assessment.remeasure.current')}
            value={conflict.muacMm}
            unit={unit}
          />
        </RemeasureSheet>
      )}
    </>
  );
}
