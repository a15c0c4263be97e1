import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isInRange, SCREENING_AGE_RANGE_MONTHS } from '@domain/limits';
import { MUAC_CUT_OFFS_MM } from '@domain/nutrition-status';
import { TapeScale } from '@/design-system';

/** The drawn tape. It has no colours at an age to which the cut-offs do not apply. */
export function MuacScale({
  muacMm,
  ageMonths,
}: {
  muacMm: number | null;
  ageMonths: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <TapeScale
      valueMm={muacMm}
      redBelowMm={MUAC_CUT_OFFS_MM.yellow}
      greenFromMm={MUAC_CUT_OFFS_MM.green}
      hasColors={isInRange(ageMonths, SCREENING_AGE_RANGE_MONTHS)}
      label={muacMm === null ? t('assessment.muac.title') : t('assessment.muac.value', { muacMm })}
    />
  );
}
