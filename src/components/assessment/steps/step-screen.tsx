import type { ReactElement, ReactNode } from 'react';

import { Screen, type ScreenProps } from '@/components/common/screen';
import type { AssessmentForm } from '@/hooks/assessment/use-assessment-form';
import { useBackInterceptor } from '@/hooks/navigation/use-back-interceptor';

/** What a flow gives each of its steps. */
export interface StepFrame {
  title: ReactNode;
  /** Opens the previous step. The first step omits it, so that Back leaves the route. */
  onBack?: () => void;
}

export interface StepProps extends StepFrame {
  form: AssessmentForm;
  onNext: () => void;
}

type StepScreenProps = StepFrame & Pick<ScreenProps, 'prompt' | 'footer' | 'children'>;

export function StepScreen(props: StepScreenProps): ReactElement {
  useBackInterceptor(props.onBack !== undefined, () => props.onBack?.());
  return <Screen {...props} />;
}
