import { useRouter } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { ChildRow } from '@/components/common/child-row';
import { SpokenSheet } from '@/components/common/spoken-sheet';
import { Button, IconButton, SegmentedProgress } from '@/design-system';
import { useChildForm } from '@/hooks/children/use-child-form';
import type { ChildFormSource } from '@/hooks/children/use-child-form-source';
import { useFormExit } from '@/hooks/children/use-form-exit';
import { useSaveChild } from '@/hooks/children/use-save-child';
import { useBackInterceptor } from '@/hooks/navigation/use-back-interceptor';
import { useNotice } from '@/hooks/voice/use-notice';
import { listRegistrationSteps } from '@/services/children/child-draft';

import { DiscardSheet } from './discard-sheet';
import { FormStep } from './form-step';

const MAX_DUPLICATE_COUNT = 3;

/** Registers a child, one question a screen. */
export function AddChildForm({ source }: { source: ChildFormSource }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { showNotice } = useNotice();
  const form = useChildForm(source);
  const exit = useFormExit(form, '/children');
  const { childId, initialValues, values } = form.draft;
  const saver = useSaveChild(form, () => router.replace(`/children/${childId}`));

  const steps = listRegistrationSteps(initialValues, values.phone !== '');
  const step = form.draft.step ?? 'photo';
  const stepIndex = steps.indexOf(step);
  const previousStep = steps[stepIndex - 1];
  const isLastStep = stepIndex === steps.length - 1;

  const announceResumedDraft = useEffectEvent(() => {
    if (source.isResumed) showNotice('children.voice.resumed', 'history');
  });
  useEffect(() => announceResumedDraft(), []);

  const goBack = (): void => (previousStep ? form.showStep(previousStep) : exit.requestExit());
  useBackInterceptor(form.isDirty || stepIndex > 0, goBack);

  async function submitStep(): Promise<void> {
    if (!(await form.validateFields(isLastStep ? steps : [step]))) return;
    if (isLastStep) return saver.save();
    // The phone step may have just cleared the number, which removes the language step.
    const currentSteps = listRegistrationSteps(
      initialValues,
      form.methods.getValues('phone') !== '',
    );
    form.showStep(currentSteps[stepIndex + 1] ?? step);
  }

  async function openDuplicate(duplicateId: string): Promise<void> {
    saver.dismissDuplicates();
    await form.discardDraft();
    router.replace(`/children/${duplicateId}`);
  }

  return (
    <>
      <FormStep
        form={form}
        step={step}
        onBack={goBack}
        progress={
          <SegmentedProgress
            segmentCount={steps.length}
            filledCount={stepIndex + 1}
            label={t('children.form.progress', { step: stepIndex + 1, total: steps.length })}
          />
        }
        headerAccessory={
          previousStep && (
            <IconButton icon="close" label={t('common.close')} onPress={exit.requestExit} />
          )
        }
        action={{
          icon: isLastStep ? 'check' : 'next',
          label: t(isLastStep ? 'common.save' : 'common.next'),
          loading: saver.isSaving,
          onPress: submitStep,
        }}
      />
      <DiscardSheet exit={exit} />
      <SpokenSheet
        visible={saver.duplicates.length > 0}
        title={t('children.form.duplicateTitle')}
        prompt="children.voice.duplicate"
        onClose={saver.dismissDuplicates}
        footer={
          <>
            <Button
              icon="add"
              variant="outline"
              label={t('children.form.saveAsNew')}
              onPress={() => saver.save({ isConfirmedNew: true })}
            />
            {/* Last, so that a repeated tap on Save lands here and adds no duplicate. */}
            <Button
              icon="undo"
              variant="secondary"
              size="large"
              label={t('common.cancel')}
              onPress={saver.dismissDuplicates}
            />
          </>
        }
      >
        {saver.duplicates.slice(0, MAX_DUPLICATE_COUNT).map((child) => (
          <ChildRow key={child.id} child={child} onPress={() => openDuplicate(child.id)} />
        ))}
      </SpokenSheet>
    </>
  );
}
