import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/screen';
import { Button, EmptyState, Picture } from '@/design-system';
import { useBackInterceptor } from '@/hooks/navigation/use-back-interceptor';
import { useDraft } from '@/hooks/team/use-draft';
import { useWorkerChildren } from '@/hooks/team/use-worker-children';
import { useNotice } from '@/hooks/voice/use-notice';
import { useWorkerSession } from '@/providers/worker-session-provider';
import { defineValueKey } from '@/services/database/value-store';
import { classifyTeamError } from '@/services/team/team-error';

import { ChildSelectionStep } from './child-selection-step';
import { PendingScreen } from './pending-screen';
import { RecipientStep } from './recipient-step';
import { WorkerGate, type WorkerScreenProps } from './team-gate';

function MoveFlow(props: WorkerScreenProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { syncEngine } = useWorkerSession();
  const { showNotice } = useNotice();
  const workerId = props.summary.worker.id;
  const { data: workerChildren, error, refetch } = useWorkerChildren(workerId);
  const draft = useDraft(defineValueKey<string[]>(`childMove:${workerId}`), () => []);
  const [editedIds, setEditedIds] = useState<string[]>();
  const [isSelectionDone, setIsSelectionDone] = useState(false);
  useBackInterceptor(isSelectionDone, () => setIsSelectionDone(false));
  const title = t('team.move.title');

  if (!workerChildren) {
    return (
      <PendingScreen
        title={title}
        errorKind={error && classifyTeamError(error)}
        onRetry={() => void refetch()}
      />
    );
  }
  if (workerChildren.length === 0) {
    return (
      <Screen
        title={title}
        prompt="team.voice.noChildren"
        footer={<Button icon="check" label={t('common.done')} onPress={() => router.back()} />}
      >
        <EmptyState
          picture={<Picture name="children" size={160} />}
          title={props.summary.worker.name}
          message={t('team.voice.noChildren')}
        />
      </Screen>
    );
  }

  // A stored selection may name a child who has been moved or deleted since.
  const chosenIds = new Set(editedIds ?? draft.query.data);
  const childIds = workerChildren.map(({ id }) => id).filter((id) => chosenIds.has(id));

  function selectChildren(ids: string[]): void {
    setEditedIds(ids);
    draft.save(ids);
  }

  function finishMove(): void {
    draft.discard();
    // The supervisor may have taken the children herself.
    void syncEngine.requestSync();
    showNotice('team.voice.done.move', 'success');
    router.dismissTo(`/team/${workerId}`);
  }

  return isSelectionDone ? (
    <RecipientStep
      {...props}
      childIds={childIds}
      onBack={() => setIsSelectionDone(false)}
      onMoved={finishMove}
    />
  ) : (
    <ChildSelectionStep
      workerChildren={workerChildren}
      villages={props.team.content.villages}
      selectedIds={childIds}
      onChange={selectChildren}
      onNext={() => setIsSelectionDone(true)}
    />
  );
}

export function MoveChildrenScreen(): ReactElement {
  return <WorkerGate>{(props) => <MoveFlow {...props} />}</WorkerGate>;
}
