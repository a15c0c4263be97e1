import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { evaluateAssessment, type Findings, getDisplayStatus } from '@domain/assessment-result';
import { toCalendarDate } from '@domain/calendar-date';
import { Callout } from '@/design-system';
import { useBackInterceptor } from '@/hooks/navigation/use-back-interceptor';
import { useServices } from '@/providers/services-provider';
import { buildRelativeDatePrompt } from '@/services/voice/relative-date-prompt';

import { DoneButton } from './done-button';
import { buildOutcomePrompt } from './result-prompt';
import { ResultView } from './result-view';

export function QuickResult({
  findings,
  onBack,
}: {
  findings: Findings;
  onBack: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const today = toCalendarDate(useServices().clock.now());
  const outcome = { ...findings, ...evaluateAssessment(findings, today) };
  useBackInterceptor(true, onBack);

  return (
    <ResultView
      title={t('assessment.quickCheck')}
      outcome={outcome}
      onBack={onBack}
      prompt={[
        ...buildOutcomePrompt(outcome),
        'result.voice.nextVisit',
        ...buildRelativeDatePrompt(outcome.nextVisit, today),
        'result.voice.notSaved',
      ]}
      footer={
        <DoneButton
          variant={getDisplayStatus(outcome) === 'refer' ? 'primary' : 'surface'}
          onPress={() => (router.canDismiss() ? router.dismiss() : router.replace('/'))}
        />
      }
    >
      <Callout icon="lock" message={t('result.voice.notSaved')} />
    </ResultView>
  );
}
