import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceCard, Field, IconDisc, Picture, Text } from '@/design-system';
import { useFormField } from '@/hooks/children/use-form-field';
import { useVoice } from '@/providers/voice-provider';
import { useWorkerSession } from '@/providers/worker-session-provider';

import { type StepProps, StepScreen, stepStyles, useStepPictureSize } from './step-screen';

/** Without consent no child is registered, and the quick check, which saves nothing, is offered. */
export function ConsentStep(props: StepProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const voice = useVoice();
  const pictureSize = useStepPictureSize();
  const { database } = useWorkerSession();
  const { form } = props;
  const { value: consentAt, setValue, error } = useFormField(form, 'consentAt');
  const [isRefused, setIsRefused] = useState(false);
  const isNewChild = form.source.mode === 'add';
  const isBlocked = isRefused && isNewChild;

  function answerQuestion(isGiven: boolean): void {
    setIsRefused(!isGiven);
    setValue(isGiven ? database.clock.now().toISOString() : null);
    if (isGiven) voice.speak('children.voice.consentGiven');
    else if (isNewChild) voice.speak('children.voice.consentRefused');
  }

  async function openQuickCheck(): Promise<void> {
    await form.discardDraft();
    router.replace('/quick-check');
  }

  return (
    <StepScreen
      {...props}
      action={
        isBlocked
          ? { icon: 'tape', label: t('children.form.quickCheck'), onPress: openQuickCheck }
          : props.action
      }
    >
      <View style={stepStyles.picture}>
        <Picture name={isBlocked ? 'measureArm' : 'consent'} size={pictureSize} />
        <Text align="center" scaleLimit="control">
          {t(isBlocked ? 'children.voice.consentRefused' : 'children.form.consentQuestion')}
        </Text>
      </View>
      <Field error={isRefused ? undefined : error}>
        <View
          role="radiogroup"
          aria-label={t('children.form.steps.consentAt')}
          style={stepStyles.choices}
        >
          <ChoiceCard
            layout="column"
            label={t('children.form.consentGiven')}
            picture={<IconDisc icon="agree" size={56} />}
            selected={consentAt !== null}
            onPress={() => answerQuestion(true)}
          />
          <ChoiceCard
            layout="column"
            label={t('children.form.consentRefused')}
            picture={<IconDisc icon="disagree" size={56} />}
            selected={isRefused}
            onPress={() => answerQuestion(false)}
          />
        </View>
      </Field>
    </StepScreen>
  );
}
