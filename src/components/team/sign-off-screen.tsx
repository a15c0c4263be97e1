import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SKILL_PICTURES } from '@/components/common/certificate/skill-pictures';
import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { DoneMark } from '@/components/common/done-mark';
import { Screen } from '@/components/common/screen';
import { Icon, ListGroup, ListRow, Picture, Text } from '@/design-system';
import { useDateFormat } from '@/hooks/locale/use-date-format';
import { type SkillStatus, useRecordSignOff, useSkillStatuses } from '@/hooks/team/use-sign-offs';
import { useNotice } from '@/hooks/voice/use-notice';
import { useServices } from '@/providers/services-provider';
import type { PracticalSkill } from '@domain/records';

import { WorkerGate, type WorkerScreenProps } from './team-gate';
import { WorkerHeading } from './worker-heading';

function SkillList({ summary }: WorkerScreenProps): ReactElement {
  const { t } = useTranslation();
  const { crypto } = useServices();
  const { formatDate } = useDateFormat();
  const { showNotice } = useNotice();
  const statuses = useSkillStatuses(summary);
  const recordSignOff = useRecordSignOff();
  // The id is made when the sheet opens, so that repeated taps save one sign-off.
  const [sheet, setSheet] = useState({
    id: '',
    skill: 'muacTechnique' as PracticalSkill,
    isVisible: false,
  });
  const closeSheet = (): void => setSheet({ ...sheet, isVisible: false });

  function selectSkill({ skill, state }: SkillStatus): void {
    if (state === 'open') setSheet({ id: crypto.createUuid(), skill, isVisible: true });
    else showNotice('team.voice.alreadySignedOff', 'verified');
  }

  function describeStatus({ state, date }: SkillStatus): string {
    if (state === 'queued') return t('team.signOff.queued');
    if (!date) return t('certificate.notYet');
    return t(`team.signOff.${state === 'done' ? 'doneOn' : 'lastOn'}`, { date: formatDate(date) });
  }

  return (
    <Screen title={t('team.signOff.title')} prompt="team.voice.signOff">
      <WorkerHeading worker={summary.worker} />
      <Text tone="muted">{t('team.voice.signOff')}</Text>
      <ListGroup>
        {statuses.map((status) => (
          <ListRow
            key={status.skill}
            picture={<Picture name={SKILL_PICTURES[status.skill]} size={72} />}
            label={t(`certificate.skills.${status.skill}`)}
            description={describeStatus(status)}
            trailing={
              status.state === 'queued' ? (
                <Icon name="upload" size={28} />
              ) : (
                <DoneMark isDone={status.state === 'done'} />
              )
            }
            onPress={() => selectSkill(status)}
          />
        ))}
      </ListGroup>
      <ConfirmSheet
        visible={sheet.isVisible}
        title={t(`certificate.skills.${sheet.skill}`)}
        messageKey={`team.voice.skillChecks.${sheet.skill}`}
        picture={<Picture name={SKILL_PICTURES[sheet.skill]} size={112} />}
        confirmIcon="verified"
        confirmLabel={t('team.signOff.confirm')}
        isPending={recordSignOff.isPending}
        onCancel={closeSheet}
        onConfirm={() =>
          recordSignOff.mutate(
            { id: sheet.id, skill: sheet.skill, workerId: summary.worker.id },
            {
              onSuccess: () => showNotice('team.voice.signOffSaved', 'verified'),
              onSettled: closeSheet,
            },
          )
        }
      />
    </Screen>
  );
}

export function SignOffScreen(): ReactElement {
  return <WorkerGate>{(props) => <SkillList {...props} />}</WorkerGate>;
}
