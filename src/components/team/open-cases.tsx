import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CallButton } from '@/components/common/call-button';
import { ChildAvatar } from '@/components/common/child-avatar';
import { Callout, ListGroup, ListRow, type StatusKind, StatusShape } from '@/design-system';
import { useChildName } from '@/hooks/children/use-child-name';
import { useSpeakChildName } from '@/hooks/children/use-speak-child-name';
import { useToday } from '@/hooks/records/use-today';
import { getDisplayStatus } from '@domain/assessment-result';
import { countDaysBetween, toCalendarDate } from '@domain/calendar-date';
import type { Child, Urgency } from '@domain/records';
import type { UnresolvedReferral, WorkerSummary } from '@domain/team-dashboard';

const COLLAPSED_ROW_COUNT = 5;

interface OpenCase {
  id: string;
  child: Child;
  kind: 'unreferred' | `${Urgency}.${UnresolvedReferral['state']}`;
  waitingSince: string;
  status?: StatusKind;
}

function CaseRow({ child, kind, waitingSince, status }: OpenCase): ReactElement {
  const { t } = useTranslation();
  const name = useChildName(child);
  const speakChildName = useSpeakChildName();
  const count = Math.max(0, countDaysBetween(toCalendarDate(waitingSince), useToday()));
  const waitingText = count === 0 ? t('team.sinceToday') : t('team.daysWaiting', { count });
  const kindKey = `team.voice.cases.${kind}` as const;
  return (
    <ListRow
      picture={
        <View>
          <ChildAvatar child={child} size={48} />
          {status && (
            <View style={styles.status}>
              <StatusShape status={status} size={26} />
            </View>
          )}
        </View>
      }
      label={name}
      description={`${t(kindKey)}\n${waitingText}`}
      onPress={() => speakChildName(child, [kindKey, 'team.voice.daysWaiting', count])}
      action={<CallButton phone={child.caregiverPhone} name={t('visits.caregiverOf', { name })} />}
    />
  );
}

function CaseGroup({ title, cases }: { title: string; cases: OpenCase[] }): ReactElement | null {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(COLLAPSED_ROW_COUNT);
  if (cases.length === 0) return null;
  return (
    <ListGroup title={`${title} (${cases.length})`}>
      {cases.slice(0, rowCount).map((openCase) => (
        <CaseRow key={openCase.id} {...openCase} />
      ))}
      {cases.length > rowCount && (
        <ListRow
          icon="expand"
          label={t('team.showMore')}
          onPress={() => setRowCount(rowCount * 4)}
        />
      )}
    </ListGroup>
  );
}

/** The children of one worker who have not reached a health centre. */
export function OpenCases({ summary }: { summary: WorkerSummary }): ReactElement | null {
  const { t } = useTranslation();
  const { unreferredChildren, unresolvedReferrals, childCount, deactivatedAt } = summary;
  if (unreferredChildren.length + unresolvedReferrals.length === 0) {
    return childCount > 0 && !deactivatedAt ? (
      <Callout icon="success" message={t('team.voice.noCases')} />
    ) : null;
  }
  return (
    <>
      <CaseGroup
        title={t('team.totals.unreferred')}
        cases={unreferredChildren.map(({ child, assessment }) => ({
          id: child.id,
          child,
          kind: 'unreferred',
          waitingSince: assessment.takenAt,
          status: getDisplayStatus(assessment),
        }))}
      />
      <CaseGroup
        title={t('team.referralsHeading')}
        cases={unresolvedReferrals.map(({ child, referral, state }) => ({
          id: referral.id,
          child,
          kind: `${referral.urgency}.${state}`,
          waitingSince: referral.createdAt,
          status: referral.urgency === 'urgent' ? 'refer' : undefined,
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({ status: { position: 'absolute', right: -6, bottom: -6 } });
