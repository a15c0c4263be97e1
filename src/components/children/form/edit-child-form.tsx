import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { Screen } from '@/components/common/screen';
import { Button } from '@/design-system';
import { useChildForm } from '@/hooks/children/use-child-form';
import type { ChildFormSource } from '@/hooks/children/use-child-form-source';
import { useDeleteChild } from '@/hooks/children/use-delete-child';
import { useFormExit } from '@/hooks/children/use-form-exit';
import { useSaveChild } from '@/hooks/children/use-save-child';
import { useBackInterceptor } from '@/hooks/navigation/use-back-interceptor';
import type { ChildFormField } from '@/services/children/child-form';

import { DiscardSheet } from './discard-sheet';
import { DraftPortrait } from './draft-portrait';
import { FormOverview } from './form-overview';
import { FormStep } from './form-step';

/** An overview of the child's details, from which each question opens on its own screen. */
export function EditChildForm({ source }: { source: ChildFormSource }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const form = useChildForm(source);
  const { childId, step } = form.draft;
  const exit = useFormExit(form, `/children/${childId}`);
  const saver = useSaveChild(form, (correction) =>
    correction ? router.replace(`/results/${correction.id}`) : exit.exit(),
  );
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const deleteChild = useDeleteChild(form, () => router.dismissTo('/children'));

  const goBack = (): void => (step === null ? exit.requestExit() : form.showStep(null));
  useBackInterceptor(form.isDirty || step !== null, goBack);

  async function finishStep(field: ChildFormField): Promise<void> {
    if (await form.validateFields([field])) form.showStep(null);
  }

  async function saveChanges(): Promise<void> {
    if (!form.isDirty) exit.exit();
    else if (await form.validateFields(form.changedFields)) saver.save();
  }

  if (step !== null) {
    return (
      <FormStep
        form={form}
        step={step}
        onBack={goBack}
        action={{ icon: 'next', label: t('common.done'), onPress: () => finishStep(step) }}
      />
    );
  }

  return (
    <Screen
      title={t('children.form.editTitle')}
      prompt="children.voice.edit"
      onBack={goBack}
      footer={
        <Button
          icon="check"
          label={t('common.save')}
          loading={saver.isSaving}
          onPress={saveChanges}
        />
      }
    >
      <FormOverview form={form} />
      <Button
        icon="delete"
        variant="outline"
        label={t('children.form.deleteChild')}
        onPress={() => setIsConfirmingDelete(true)}
      />
      <DiscardSheet exit={exit} />
      <ConfirmSheet
        isDestructive
        visible={isConfirmingDelete}
        title={t('children.form.deleteTitle')}
        messageKey="children.voice.delete"
        picture={<DraftPortrait draft={form.draft} size={96} />}
        confirmLabel={t('children.form.delete')}
        confirmIcon="delete"
        onConfirm={() => {
          setIsConfirmingDelete(false);
          deleteChild();
        }}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </Screen>
  );
}
