import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { Screen } from '@/components/common/screen';
import { ListGroup, ListRow, Monogram, Text } from '@/design-system';
import { useTeamAction } from '@/hooks/team/use-team-action';
import { useWorkerSession } from '@/providers/worker-session-provider';

import type { WorkerScreenProps } from './team-gate';

interface RecipientStepProps extends WorkerScreenProps {
  childIds: string[];
  onBack: () => void;
  onMoved: () => void;
}

export function RecipientStep({
  summary,
  team,
  childIds,
  onBack,
  onMoved,
}: RecipientStepProps): ReactElement {
  const { t } = useTranslation();
  const { worker: supervisor } = useWorkerSession();
  const [sheet, setSheet] = useState({ recipient: supervisor, isVisible: false });
  const { recipient } = sheet;
  const closeSheet = (): void => setSheet({ recipient, isVisible: false });
  const move = useTeamAction((api) =>
    api.moveChildren(summary.worker.id, { toWorkerId: recipient.id, childIds }),
  );
  const choices = team.workers
    .map((rankedWorker) => rankedWorker.summary)
    .filter(({ worker, deactivatedAt }) => worker.id !== summary.worker.id && !deactivatedAt)
    .sort((first, second) => first.worker.name.localeCompare(second.worker.name))
    .map(({ worker, childCount }) => ({
      worker,
      description: t('team.childCount', { count: childCount }),
    }));

  return (
    <Screen title={t('team.move.title')} prompt="team.voice.chooseRecipient" onBack={onBack}>
      <Text role="heading" variant="heading">
        {t('team.move.toWhom')}
      </Text>
      <ListGroup>
        {[...choices, { worker: supervisor, description: t('team.move.you') }].map(
          ({ worker, description }) => (
            <ListRow
              key={worker.id}
              picture={<Monogram seed={worker.id} name={worker.name} size={48} />}
              label={worker.name}
              description={description}
              onPress={() => setSheet({ recipient: worker, isVisible: true })}
            />
          ),
        )}
      </ListGroup>
      <ConfirmSheet
        visible={sheet.isVisible}
        title={recipient.name}
        messageKey="team.voice.confirm.move"
        picture={<Monogram seed={recipient.id} name={recipient.name} size={80} />}
        confirmIcon="check"
        confirmLabel={t('team.move.count', { count: childIds.length })}
        isPending={move.isPending}
        onCancel={closeSheet}
        onConfirm={() => move.mutate(undefined, { onSuccess: onMoved, onSettled: closeSheet })}
      />
    </Screen>
  );
}
