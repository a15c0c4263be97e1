import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout, Picture } from '@/design-system';
import { getDisplayStatus } from '@domain/assessment-result';

import { DoneButton } from './done-button';
import { buildOutcomePrompt, type Outcome } from './result-prompt';
import { ResultView } from './result-view';

/** The result of a child who was reassigned, or deleted on another phone, during the visit. */
export function UnlistedChildResult({ outcome }: { outcome: Outcome }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <ResultView
      title={t('result.title')}
      outcome={outcome}
      prompt={[...buildOutcomePrompt(outcome), 'result.voice.childUnlisted']}
      notices={
        <Callout
          picture={<Picture name="supervisor" size={56} />}
          message={t('result.voice.childUnlisted')}
        />
      }
      footer={
        <DoneButton
          variant={getDisplayStatus(outcome) === 'refer' ? 'primary' : 'surface'}
          onPress={() => router.dismissTo('/')}
        />
      }
    />
  );
}
