import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getDisplayStatus } from '@domain/assessment-result';
import { type CalendarDate, toCalendarDate } from '@domain/calendar-date';
import { listUncheckedReasons } from '@domain/weight-reasons';
import { ChildHeader } from '@/components/common/child-header';
import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { Button, Callout, ListGroup, ListRow, Picture, useTheme } from '@/design-system';
import { useDateFormat } from '@/hooks/locale/use-date-format';
import { useToday } from '@/hooks/records/use-today';
import type { StoredResult } from '@/services/assessment/stored-result';
import type { PromptSegment } from '@/services/voice/prompt';
import { buildRelativeDatePrompt } from '@/services/voice/relative-date-prompt';

import { DoneButton } from './done-button';
import { buildOutcomePrompt, getFeedingAdviceKey } from './result-prompt';
import { ResultView } from './result-view';

function isReferralDue({ assessment, standing, referralId }: StoredResult): boolean {
  return standing === 'latest' && assessment.referralReasons.length > 0 && referralId === null;
}

function hasCarriedReason({ assessment }: StoredResult): boolean {
  return listUncheckedReasons(assessment.referralReasons, assessment).length > 0;
}

function buildResultPrompt(result: StoredResult, today: CalendarDate): PromptSegment[] {
  const { assessment, standing } = result;
  if (standing !== 'latest') return [`result.voice.${standing}`, ...buildOutcomePrompt(assessment)];

  const prompt = buildOutcomePrompt(assessment);
  if (hasCarriedReason(result)) prompt.push('result.voice.weighAgain');
  if (result.muacDeclineMm)
    prompt.push('result.voice.decline', getFeedingAdviceKey(assessment.ageMonths));
  if (result.closesReferral) prompt.push('referral.voice.state.closed');
  if (assessment.nextVisit < today) prompt.push('result.voice.visitOverdue');
  else
    prompt.push('result.voice.nextVisit', ...buildRelativeDatePrompt(assessment.nextVisit, today));
  if (isReferralDue(result)) prompt.push('result.voice.pressRefer');
  return prompt;
}

function ResultNotices({ result }: { result: StoredResult }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { assessment, standing, muacDeclineMm, closesReferral } = result;
  if (standing !== 'latest') {
    return (
      <Callout
        icon="history"
        title={formatDate(toCalendarDate(assessment.takenAt))}
        message={t(`result.voice.${standing}`)}
      />
    );
  }
  return (
    <>
      {hasCarriedReason(result) && (
        <Callout
          picture={<Picture name="weighChild" size={56} />}
          message={t('result.voice.weighAgain')}
        />
      )}
      {muacDeclineMm !== null && (
        <Callout
          variant="alert"
          picture={<Picture name="muacDecline" size={56} />}
          title={t('result.declineTitle', { declineMm: muacDeclineMm })}
          message={t(getFeedingAdviceKey(assessment.ageMonths))}
        />
      )}
      {closesReferral && (
        <Callout
          picture={<Picture name="healthCentre" size={56} />}
          message={t('referral.voice.state.closed')}
        />
      )}
    </>
  );
}

export function StoredResultView({ result }: { result: StoredResult }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { status } = useTheme();
  const [isCorrectionOpen, setIsCorrectionOpen] = useState(false);
  const { assessment, child, standing, referralId } = result;
  const displayStatus = getDisplayStatus(assessment);
  const variant = displayStatus === 'refer' ? 'primary' : 'surface';

  function renderMainAction(): ReactElement {
    const buttonProps = { icon: 'clinic', size: 'large', variant } as const;
    if (isReferralDue(result)) {
      return (
        <Button
          {...buttonProps}
          label={t('result.refer')}
          onPress={() => router.push(`/refer/${assessment.id}`)}
        />
      );
    }
    if (referralId) {
      return (
        <Button
          {...buttonProps}
          label={t('result.openReferral')}
          onPress={() => router.push(`/referrals/${referralId}`)}
        />
      );
    }
    return (
      <DoneButton variant={variant} onPress={() => router.dismissTo(`/children/${child.id}`)} />
    );
  }

  return (
    <ResultView
      title={
        <ChildHeader
          child={child}
          color={displayStatus === 'refer' ? undefined : status[displayStatus].onFill}
        />
      }
      outcome={assessment}
      prompt={buildResultPrompt(result, useToday())}
      notices={<ResultNotices result={result} />}
      footer={renderMainAction()}
    >
      {standing !== 'replaced' && (
        <ListGroup>
          {(displayStatus === 'green' || displayStatus === 'yellow') && (
            <ListRow
              icon="food"
              label={t('result.foodIdeas')}
              onPress={() => router.push(`/library?ageMonths=${assessment.ageMonths}`)}
            />
          )}
          <ListRow
            icon="edit"
            label={t('result.correct')}
            onPress={() => setIsCorrectionOpen(true)}
          />
        </ListGroup>
      )}
      <ConfirmSheet
        visible={isCorrectionOpen}
        title={t('result.correct')}
        messageKey="result.voice.correct"
        picture={<Picture name="measureArm" size={112} />}
        confirmIcon="edit"
        confirmLabel={t('result.changeAnswers')}
        onConfirm={() => router.replace(`/assess/${child.id}?replacesId=${assessment.id}`)}
        onCancel={() => setIsCorrectionOpen(false)}
      />
    </ResultView>
  );
}
