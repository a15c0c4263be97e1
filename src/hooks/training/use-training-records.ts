import type { UseQueryResult } from '@tanstack/react-query';

import {
  EMPTY_CERTIFICATION_EVIDENCE,
  evaluateCertification,
  isRenewalDue,
  type CertificationStatus,
} from '@domain/certification';
import type { TrainingRecords } from '@domain/training-progress';

import { useLocalQuery } from '../records/use-local-query';

export interface TrainingState extends TrainingRecords {
  certification: Pick<CertificationStatus, 'level' | 'awardState'>;
}

export function useTrainingRecords(): UseQueryResult<TrainingState> {
  return useLocalQuery(['trainingRecords'], async (database) => {
    const evidence = (await database.certification.get()) ?? EMPTY_CERTIFICATION_EVIDENCE;
    const { level, awardState } = evaluateCertification(evidence, [], database.clock.now());
    return {
      progress: await database.moduleProgress.list(),
      attempts: await database.quizAttempts.list(),
      renewalSince: isRenewalDue(awardState) ? evidence.awardedAt : null,
      certification: { level, awardState },
    };
  });
}
