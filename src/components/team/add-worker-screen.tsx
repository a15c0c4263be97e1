import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryScreen } from '@/components/common/query-screen';
import { Screen } from '@/components/common/screen';
import { VillageLandmark } from '@/components/common/village-landmark';
import { Button, Chip, Field, TextField } from '@/design-system';
import { useLanguageOptions } from '@/hooks/locale/use-language-options';
import { type Draft, useDraft } from '@/hooks/team/use-draft';
import { useTeamAction } from '@/hooks/team/use-team-action';
import { useNotice } from '@/hooks/voice/use-notice';
import { useServices } from '@/providers/services-provider';
import { useVoice } from '@/providers/voice-provider';
import { useWorkerSession } from '@/providers/worker-session-provider';
import type { ProgrammeContent } from '@/services/api/api-types';
import {
  createWorkerFormSchema,
  enrolWorker,
  WORKER_DRAFT_KEY,
  type WorkerFormErrorKey,
  type WorkerFormValues,
} from '@/services/team/worker-form';
import { MAX_NAME_LENGTH } from '@domain/limits';
import type { NewWorker } from '@domain/team-dashboard';

import { listStyles } from './list-styles';
import { TeamGate } from './team-gate';

interface WorkerFormProps {
  content: ProgrammeContent;
  defaultValues: WorkerFormValues;
  draft: Draft<WorkerFormValues>;
}

const TEXT_FIELDS = [
  { name: 'name', icon: 'person', autoCapitalize: 'words', maxLength: MAX_NAME_LENGTH },
  { name: 'phone', icon: 'call', keyboardType: 'phone-pad' },
] as const;

function WorkerForm({ content, defaultValues, draft }: WorkerFormProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const voice = useVoice();
  const languageOptions = useLanguageOptions();
  const { crypto } = useServices();
  const { showNotice } = useNotice();
  const addWorker = useTeamAction((api, worker: NewWorker) => enrolWorker(api, worker, crypto));
  const { control, handleSubmit, subscribe } = useForm<WorkerFormValues, unknown, NewWorker>({
    defaultValues,
    resolver: zodResolver(createWorkerFormSchema(content.team.country)),
  });

  const saveDraft = useEffectEvent(draft.save);
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => saveDraft(values) }),
    [subscribe],
  );

  const submit = handleSubmit(
    (newWorker) =>
      addWorker.mutate(newWorker, {
        onSuccess({ id }) {
          draft.discard();
          showNotice('team.voice.workerAdded', 'success');
          router.replace(`/team/${id}/code`);
        },
      }),
    ({ name, phone }) => voice.speakNotice((name ?? phone)?.message as WorkerFormErrorKey),
  );

  return (
    <Screen
      title={t('team.addWorker')}
      prompt="team.voice.addWorker"
      footer={
        <Button
          icon="check"
          label={t('common.save')}
          loading={addWorker.isPending}
          onPress={() => void submit()}
        />
      }
    >
      {TEXT_FIELDS.map(({ name, ...inputProps }) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState: { error } }) => (
            <TextField
              {...inputProps}
              ref={field.ref}
              label={t(`team.form.${name}`)}
              value={field.value}
              onChangeText={field.onChange}
              autoCorrect={false}
              error={error && t(error.message as WorkerFormErrorKey)}
            />
          )}
        />
      ))}
      <Controller
        control={control}
        name="language"
        render={({ field }) => (
          <Field label={t('team.form.language')}>
            <View role="radiogroup" aria-label={t('team.form.language')} style={listStyles.chips}>
              {languageOptions.map(({ code, name }) => (
                <Chip
                  key={code}
                  icon="speech"
                  label={name}
                  selected={code === field.value}
                  onPress={() => field.onChange(code)}
                />
              ))}
            </View>
          </Field>
        )}
      />
      <Controller
        control={control}
        name="villageIds"
        render={({ field: { value: ids, onChange } }) => (
          <Field label={t('team.form.villages')}>
            <View style={listStyles.chips}>
              <Chip
                icon="all"
                role="checkbox"
                label={t('children.allVillages')}
                selected={ids.length === 0}
                onPress={() => onChange([])}
              />
              {content.villages.map(({ id, name }) => (
                <Chip
                  key={id}
                  role="checkbox"
                  picture={<VillageLandmark villageId={id} size={32} />}
                  label={name}
                  selected={ids.includes(id)}
                  onPress={() =>
                    onChange(ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id])
                  }
                />
              ))}
            </View>
          </Field>
        )}
      />
    </Screen>
  );
}

function DraftLoader({ content }: { content: ProgrammeContent }): ReactElement {
  const { t } = useTranslation();
  const { crypto } = useServices();
  const { worker: supervisor } = useWorkerSession();
  const draft = useDraft(WORKER_DRAFT_KEY, () => ({
    id: crypto.createUuid(),
    name: '',
    phone: '',
    language: supervisor.language,
    villageIds: [],
  }));
  return (
    <QueryScreen title={t('team.addWorker')} query={draft.query}>
      {(values) => <WorkerForm content={content} defaultValues={values} draft={draft} />}
    </QueryScreen>
  );
}

export function AddWorkerScreen(): ReactElement {
  return <TeamGate>{({ content }) => <DraftLoader content={content} />}</TeamGate>;
}
