import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CallButton } from '@/components/common/call-button';
import { ChildRow } from '@/components/common/child-row';
import { spacing } from '@/design-system';
import { useChildName } from '@/hooks/children/use-child-name';
import { useDateFormat } from '@/hooks/locale/use-date-format';
import type { ListedVisit } from '@/hooks/visits/use-visit-sections';
import { getChildStatus } from '@/services/children/child-list';
import type { PromptSegment } from '@/services/voice/prompt';
import { buildRelativeDatePrompt } from '@/services/voice/relative-date-prompt';
import type { CalendarDate } from '@domain/calendar-date';

interface VisitRowProps {
  visit: ListedVisit;
  today: CalendarDate;
}

function getVisitPath({ child, reason, assessmentId, referralId }: ListedVisit): string {
  if (reason === 'needsReferral') return `/refer/${assessmentId}`;
  return referralId === null ? `/children/${child.id}` : `/referrals/${referralId}`;
}

export function VisitRow({ visit, today }: VisitRowProps): ReactElement {
  const { child, latestResult, reason, dueDate } = visit;
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDayAndMonth } = useDateFormat();
  const childName = useChildName(child);

  const prompt: PromptSegment[] = [`visits.voice.reasons.${reason}`];
  let description = reason === 'followUp' ? undefined : t(`visits.reasons.${reason}`);
  if (reason === 'followUp' && dueDate !== null) {
    description = formatDayAndMonth(dueDate);
    prompt.push('visits.voice.visitDay', ...buildRelativeDatePrompt(dueDate, today));
  }

  return (
    <ChildRow
      child={child}
      description={description}
      status={getChildStatus(latestResult)}
      prompt={prompt}
      action={
        <View style={styles.callButton}>
          <CallButton
            phone={child.caregiverPhone}
            name={child.caregiverName || t('visits.caregiverOf', { name: childName })}
          />
        </View>
      }
      onPress={() => router.push(getVisitPath(visit))}
    />
  );
}

const styles = StyleSheet.create({
  callButton: { marginLeft: spacing.sm, marginRight: spacing.xs },
});
