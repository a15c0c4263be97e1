import { useRouter } from 'expo-router';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { Icon, IconButton, ListGroup, ListRow, StatusShape } from '@/design-system';
import { useDateFormat } from '@/hooks/locale/use-date-format';
import { useVoice } from '@/providers/voice-provider';
import { buildAssessmentPrompt } from '@/services/children/profile-prompt';
import { getDisplayStatus } from '@domain/assessment-result';
import { toCalendarDate } from '@domain/calendar-date';
import type { Assessment } from '@domain/records';

const COLLAPSED_ROW_COUNT = 3;

/** `history` is newest first. */
export function AssessmentHistory({ history }: { history: Assessment[] }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const voice = useVoice();
  const { formatDate } = useDateFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const [assessmentToCorrect, setAssessmentToCorrect] = useState<Assessment | null>(null);
  const visibleHistory = isExpanded ? history : history.slice(0, COLLAPSED_ROW_COUNT);

  const formatTakenAt = ({ takenAt }: Assessment): string => formatDate(toCalendarDate(takenAt));

  function getRowContent(assessment: Assessment): ComponentProps<typeof ListRow> {
    const { muacMm, missingMuacReason } = assessment;
    const status = getDisplayStatus(assessment);
    return {
      label: missingMuacReason
        ? t(`children.profile.missingMuac.${missingMuacReason}`)
        : t('children.profile.muac', { muacMm }),
      description: `${t(`common.status.${status}`)} · ${formatTakenAt(assessment)}`,
      picture: <StatusShape status={status} />,
    };
  }

  function startCorrection({ id, childId }: Assessment): void {
    setAssessmentToCorrect(null);
    router.push(`/assess/${childId}?replacesId=${id}`);
  }

  return (
    <>
      <ListGroup title={t('children.profile.history')}>
        {visibleHistory.map((assessment) => (
          <ListRow
            key={assessment.id}
            {...getRowContent(assessment)}
            onPress={() => router.push(`/results/${assessment.id}`)}
            onLongPress={() => voice.speak(buildAssessmentPrompt(assessment))}
            action={
              <IconButton
                icon="edit"
                label={t('children.profile.correct', { date: formatTakenAt(assessment) })}
                onPress={() => setAssessmentToCorrect(assessment)}
              />
            }
          />
        ))}
        {visibleHistory.length < history.length && (
          <ListRow
            icon="history"
            label={t('children.profile.showAllHistory', { total: history.length })}
            trailing={<Icon name="expand" />}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
      {assessmentToCorrect && (
        <ConfirmSheet
          visible
          title={t('children.profile.correctTitle')}
          messageKey="children.voice.correct"
          confirmLabel={t('children.profile.correctConfirm')}
          confirmIcon="edit"
          onConfirm={() => startCorrection(assessmentToCorrect)}
          onCancel={() => setAssessmentToCorrect(null)}
        >
          <ListGroup>
            <ListRow {...getRowContent(assessmentToCorrect)} />
          </ListGroup>
        </ConfirmSheet>
      )}
    </>
  );
}
