import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChildReferrals } from '@/components/common/child-referrals';
import { QueryScreen } from '@/components/common/query-screen';
import { Screen } from '@/components/common/screen';
import { Button, Callout, ListGroup, ListRow, Picture } from '@/design-system';
import { useChildName } from '@/hooks/children/use-child-name';
import { type ChildProfile, useChildProfile } from '@/hooks/children/use-child-profile';
import { useNamePrompt } from '@/hooks/children/use-speak-child-name';
import { useToday } from '@/hooks/records/use-today';
import { useReferralHistory } from '@/hooks/referral/use-referral-history';
import { buildProfilePrompt } from '@/services/children/profile-prompt';
import { findMuacDecline } from '@domain/assessment-history';

import { AssessmentHistory } from './assessment-history';
import { ChildSummary } from './child-summary';
import { Household } from './household';
import { LatestResultCard } from './latest-result-card';
import { NextVisitRow } from './next-visit-row';

export function ChildProfileScreen(): ReactElement {
  const { childId } = useLocalSearchParams<{ childId: string }>();
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('children.profile.title')} query={useChildProfile(childId)}>
      {(profile) => <ProfileContent profile={profile} />}
    </QueryScreen>
  );
}

function ProfileContent({ profile }: { profile: ChildProfile }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { child, history } = profile;
  const { careExitReason } = child;
  const name = useChildName(child);
  const referralHistory = useReferralHistory(child.id);
  const needsReferral = Boolean(referralHistory.data?.unreferredAssessmentId);
  const referralState = referralHistory.data?.entries[0]?.state;
  const namePrompt = useNamePrompt(child);
  const prompt = buildProfilePrompt({ child, history, needsReferral, referralState }, useToday());
  const [latest] = history;
  const declineMm = latest && !careExitReason ? findMuacDecline(latest, history) : null;

  return (
    <Screen
      title={name}
      prompt={referralHistory.isPending ? [] : [...namePrompt, ...prompt]}
      footer={
        !careExitReason && (
          <Button
            icon="tape"
            size="large"
            variant={needsReferral ? 'secondary' : 'primary'}
            label={t('children.profile.assess')}
            onPress={() => router.push(`/assess/${child.id}`)}
          />
        )
      }
    >
      <ChildSummary profile={profile} />
      {careExitReason && (
        <Callout
          icon="leaveCare"
          title={t(`visits.leaveCare.reasons.${careExitReason}`)}
          message={t('children.voice.leftCare')}
        />
      )}
      <LatestResultCard assessment={latest} />
      {declineMm !== null && (
        <Callout
          variant="alert"
          picture={<Picture name="muacDecline" size={56} />}
          title={t('children.profile.declineTitle', { declineMm })}
          message={t('children.voice.decline')}
        />
      )}
      <ChildReferrals child={child} />
      {latest && (
        <ListGroup>
          {!careExitReason && <NextVisitRow date={latest.nextVisit} />}
          <ListRow
            label={t('children.profile.growth')}
            picture={<Picture name="growthChart" size={52} />}
            onPress={() => router.push(`/children/${child.id}/growth`)}
          />
        </ListGroup>
      )}
      {latest && <AssessmentHistory history={history} />}
      <Household profile={profile} />
      <Button
        icon={careExitReason ? 'undo' : 'leaveCare'}
        variant="ghost"
        label={t(careExitReason ? 'visits.leaveCare.resume' : 'visits.leaveCare.title')}
        onPress={() => router.push(`/children/${child.id}/leave-care`)}
      />
    </Screen>
  );
}
