import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/design-system';
import type { CertificationStatus } from '@domain/certification';

const APPEARANCES = {
  none: { icon: 'training', variant: 'neutral' },
  trainee: { icon: 'training', variant: 'tint' },
  valid: { icon: 'certificate', variant: 'tint' },
  expiring: { icon: 'clock', variant: 'tint' },
  expired: { icon: 'calendarMissed', variant: 'neutral' },
} as const;

export type CertificateStage = keyof typeof APPEARANCES;

export function getCertificateStage({ level, awardState }: CertificationStatus): CertificateStage {
  return awardState === 'none' && level === 'trainee' ? 'trainee' : awardState;
}

export function LevelTag({ status }: { status: CertificationStatus }): ReactElement {
  const { t } = useTranslation();
  const stage = getCertificateStage(status);
  return <Tag label={t(`certificate.stages.${stage}`)} {...APPEARANCES[stage]} />;
}
