import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { ListGroup, ListRow, Picture } from '@/design-system';
import { useTeamAction } from '@/hooks/team/use-team-action';
import { useNotice } from '@/hooks/voice/use-notice';
import type { WorkerSummary } from '@domain/team-dashboard';

const ACTIONS = {
  revoke: { icon: 'device', picture: 'noPhone' },
  deactivate: { icon: 'blocked', picture: 'lock' },
  reactivate: { icon: 'unlock', picture: 'healthWorker' },
} as const;

type AccessAction = keyof typeof ACTIONS;

/** Another supervisor's access is the operator's to manage, so only their children can be moved. */
export function WorkerAccess({ summary }: { summary: WorkerSummary }): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const { showNotice } = useNotice();
  const { worker, deactivatedAt, sessionCount, childCount } = summary;
  const [sheet, setSheet] = useState({ action: 'revoke' as AccessAction, isVisible: false });
  const { action } = sheet;
  const closeSheet = (): void => setSheet({ action, isVisible: false });
  const { mutate, isPending } = useTeamAction((api) =>
    action === 'revoke'
      ? api.revokeSessions(worker.id)
      : api.setWorkerActive(worker.id, action === 'reactivate'),
  );
  const isManaged = worker.role === 'worker';
  if (!isManaged && childCount === 0) return null;

  const renderActionRow = (name: AccessAction, description?: string): ReactElement => (
    <ListRow
      icon={ACTIONS[name].icon}
      label={t(`team.actions.${name}`)}
      description={description}
      onPress={() => setSheet({ action: name, isVisible: true })}
    />
  );

  return (
    <>
      <ListGroup title={t('team.accessHeading')}>
        {isManaged && !deactivatedAt && (
          <ListRow
            icon="key"
            label={t('team.code.title')}
            onPress={() => router.push(`/team/${worker.id}/code`)}
          />
        )}
        {childCount > 0 && (
          <ListRow
            icon="child"
            label={t('team.move.title')}
            onPress={() => router.push(`/team/${worker.id}/move`)}
          />
        )}
        {isManaged && renderActionRow('revoke', t('team.phoneCount', { count: sessionCount }))}
        {isManaged && renderActionRow(deactivatedAt ? 'reactivate' : 'deactivate')}
      </ListGroup>
      <ConfirmSheet
        visible={sheet.isVisible}
        title={worker.name}
        messageKey={`team.voice.confirm.${action}`}
        picture={<Picture name={ACTIONS[action].picture} size={96} />}
        confirmIcon={ACTIONS[action].icon}
        confirmLabel={t(`team.confirmLabels.${action}`)}
        isDestructive={action !== 'reactivate'}
        isPending={isPending}
        onCancel={closeSheet}
        onConfirm={() =>
          mutate(undefined, {
            onSuccess: () => showNotice(`team.voice.done.${action}`, 'success'),
            onSettled: closeSheet,
          })
        }
      />
    </>
  );
}
