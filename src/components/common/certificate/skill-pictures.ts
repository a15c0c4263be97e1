import type { PictureName } from '@/design-system';
import type { PracticalSkill } from '@domain/records';

export const SKILL_PICTURES: Record<PracticalSkill, PictureName> = {
  muacTechnique: 'measureArm',
  oedemaCheck: 'oedemaPress',
  referral: 'healthCentre',
};
