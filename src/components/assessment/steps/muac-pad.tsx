import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isInRange, MUAC_RANGE_MM } from '@domain/limits';
import { Button, IconButton } from '@/design-system';
import { useFieldCheck } from '@/hooks/assessment/use-field-check';
import type { VoiceKey } from '@/locales';
import { useVoice } from '@/providers/voice-provider';

import { PadStep } from './pad-step';
import { type StepProps } from './step-screen';
import { stepStyles } from './step-styles';
import { MuacScale } from '../muac-scale';

const MUAC_DIGIT_COUNT = 3;

interface MuacPadProps extends StepProps {
  ageMonths: number;
  /** Why the camera gave way to the pad. It is shown until the first digit is typed. */
  reasonKey?: VoiceKey;
  onType: (text: string) => void;
  onUseCamera: () => void;
  onProblem: () => void;
}

export function MuacPad({
  form,
  ageMonths,
  reasonKey,
  onType,
  onNext,
  onUseCamera,
  onProblem,
  ...frame
}: MuacPadProps): ReactElement {
  const { t } = useTranslation();
  const voice = useVoice();
  const text = useWatch({ control: form.control, name: 'muacMm' });
  const { errorKey, checkField } = useFieldCheck(form, 'muacMm');

  function handleChange(nextText: string): void {
    onType(nextText);
    if (isInRange(Number(nextText), MUAC_RANGE_MM)) voice.speak(Number(nextText));
    else if (nextText.length === MUAC_DIGIT_COUNT) void checkField();
  }

  async function handleNext(): Promise<void> {
    if (await checkField()) onNext();
  }

  return (
    <PadStep
      {...frame}
      promptKey="assessment.voice.muac"
      errorKey={errorKey ?? (text === '' && reasonKey ? reasonKey : null)}
      picture="measureArm"
      label={t('assessment.muac.title')}
      unit={t('common.millimetres')}
      scale={
        <MuacScale
          muacMm={isInRange(Number(text), MUAC_RANGE_MM) ? Number(text) : null}
          ageMonths={ageMonths}
        />
      }
      pad={{
        value: text,
        onChange: handleChange,
        maxLength: MUAC_DIGIT_COUNT,
        accessory: (
          <IconButton
            icon="camera"
            variant="secondary"
            label={t('assessment.muac.useCamera')}
            onPress={onUseCamera}
          />
        ),
      }}
      footer={
        <View style={stepStyles.row}>
          <Button
            icon="help"
            variant="outline"
            label={t('assessment.muac.problem')}
            onPress={onProblem}
          />
          <Button
            icon="next"
            label={t('common.next')}
            onPress={handleNext}
            style={stepStyles.flexible}
          />
        </View>
      }
    />
  );
}
