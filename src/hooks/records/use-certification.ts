import type { UseQueryResult } from '@tanstack/react-query';

import type { Certification } from '@domain/certification';

import { useLocalQuery } from './use-local-query';

/** The data is null until the server has sent a certification. */
export function useCertification(): UseQueryResult<Certification | null> {
  return useLocalQuery(['certification'], (database) => database.certification.get());
}
