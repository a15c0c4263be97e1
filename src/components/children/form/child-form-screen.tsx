import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/query-screen';
import { Screen } from '@/components/common/screen';
import { Button, EmptyState, Picture } from '@/design-system';
import { type ChildFormSource, useChildFormSource } from '@/hooks/children/use-child-form-source';
import { useContent } from '@/hooks/records/use-content';
import { useSyncStatus } from '@/hooks/records/use-sync-status';
import { useWorkerSession } from '@/providers/worker-session-provider';
import type { ProgrammeContent } from '@/services/api/api-types';

import { AddChildForm } from './add-child-form';
import { EditChildForm } from './edit-child-form';

interface ChildFormScreenProps {
  mode: ChildFormSource['mode'];
  /** The child to edit, or the sibling of the child to add. */
  subjectId?: string;
}

export function AddChildScreen(): ReactElement {
const { siblingId } = useLocalSearchParams<{ siblingId?: string }>();
return <ChildFormScreen mode="add" subjectId={siblingId} />;
}

export function EditChildScreen(): ReactElement {
const { childId } = useLocalSearchParams<{ childId: string }>();
return <ChildFormScreen mode="edit" subjectId={childId} />;
}

function ChildFormScreen(props: ChildFormScreenProps): ReactElement {
  const { t } = useTranslation();
  const title = t(props.mode === 'add' ? 'children.add' : 'children.form.editTitle');
  const contentQuery = useContent();
  if (contentQuery.data === null || contentQuery.data?.villages.length === 0) {
    return <NoVillagesScreen title={title} />;
  }
  return (
    <QueryScreen title={title} query={contentQuery}>
      {(content) => <ChildFormLoader {...props} title={title} content={content} />}
    </QueryScreen>
  );
}

function ChildFormLoader({
  mode,
  subjectId,
  title,
  content,
}: ChildFormScreenProps & { title: string; content: ProgrammeContent }): ReactElement {
  const Form = mode === 'add' ? AddChildForm : EditChildForm;
  return (
    <QueryScreen title={title} query={useChildFormSource(mode, subjectId, content)}>
      {(source) => <Form key={source.draft.childId} source={source} />}
    </QueryScreen>
  );
}

/** A child needs a village, and the villages arrive with the first sync. */
function NoVillagesScreen({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const { syncEngine } = useWorkerSession();
  const { isSyncing } = useSyncStatus();
  return (
    <Screen
      title={title}
      prompt="children.voice.noVillages"
      footer={
        <Button
          icon="sync"
          label={t('common.tryAgain')}
          loading={isSyncing}
          onPress={syncEngine.syncNow}
        />
      }
    >
      <EmptyState
        picture={<Picture name="offline" size={140} />}
        title={t('children.form.noVillagesTitle')}
        message={t('children.voice.noVillages')}
      />
    </Screen>
  );
}
