import { useWorkerSession } from '@/providers/worker-session-provider';
import {
  type CertificationEvidence,
  type CertificationStatus,
  evaluateCertification,
} from '@domain/certification';
import type { Module } from '@domain/learning-content';

import { useToday } from '../records/use-today';

/** Evaluated on the phone's corrected clock, so that an award also expires offline. */
export function useCertificationStatus(
  evidence: CertificationEvidence,
  modules: Module[],
): CertificationStatus {
  const { database } = useWorkerSession();
  // Renders again when the date changes.
  useToday();
  return evaluateCertification(evidence, modules, database.clock.now());
}
