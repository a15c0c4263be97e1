import { Activity, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAssessmentFlow } from '@/hooks/assessment/use-assessment-flow';
import type { AssessmentSubject } from '@/services/assessment/assessment-subject';

import { AssessmentSteps } from './assessment-steps';
import { NewResult } from './result/new-result';

/**
 * The steps, and then their result. During the review the result is rendered hidden, where it
 * runs no effect and so says nothing; Save then waits only for the write.
 */
export function AssessmentVisit({ subject }: { subject: AssessmentSubject }): ReactElement {
  const flow = useAssessmentFlow(subject);
  const [savedAssessment, setSavedAssessment] = useState(subject.saved);
  const assessment = savedAssessment ?? (flow.step === 'review' ? flow.previewAssessment() : null);

  return (
    <>
      {!savedAssessment && (
        <AssessmentSteps subject={subject} flow={flow} onSaved={setSavedAssessment} />
      )}
      <Activity mode={savedAssessment ? 'visible' : 'hidden'}>
        <View aria-hidden={!savedAssessment} style={styles.result}>
          {assessment && <NewResult subject={subject} assessment={assessment} />}
        </View>
      </Activity>
    </>
  );
}

const styles = StyleSheet.create({ result: { flex: 1 } });
