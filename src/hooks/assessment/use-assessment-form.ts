import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  assessmentFormSchema,
  type AssessmentAnswers,
  type ValidAnswers,
} from '@/services/assessment/assessment-form';

export type AssessmentForm = UseFormReturn<AssessmentAnswers, unknown, ValidAnswers>;

export function useAssessmentForm(defaultValues: AssessmentAnswers): AssessmentForm {
  return useForm({ resolver: zodResolver(assessmentFormSchema), defaultValues });
}
