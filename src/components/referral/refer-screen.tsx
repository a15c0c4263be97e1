import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/query-screen';
import { useReferralSubject } from '@/hooks/referral/use-referral-subject';
import { isInCare } from '@domain/visits';

import { ReferralForm } from './referral-form';

export function ReferScreen(): ReactElement {
  const { assessmentId } = useLocalSearchParams<{ assessmentId: string }>();
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('referral.title')} query={useReferralSubject(assessmentId)}>
      {(subject) =>
        // A child who left care would get no SMS and no visit, so the worker resumes care first.
        isInCare(subject.child) ? (
          <ReferralForm subject={subject} />
        ) : (
          <Redirect href={`/children/${subject.child.id}/leave-care`} />
        )
      }
    </QueryScreen>
  );
}
