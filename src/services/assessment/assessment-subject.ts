import type { GrowthStandards } from '@domain/growth-standards';
import type { Assessment, Child } from '@domain/records';

import type { AssessmentDraft } from './assessment-draft';
import type { MuacPreferences } from './muac-preferences';

/** What an assessment starts from. */
export interface AssessmentSubject {
  child: Child;
  assessments: Assessment[];
  /** The assessment that is being corrected. */
  replaced: Assessment | null;
  growthStandards: GrowthStandards | null;
  draft: Omit<AssessmentDraft, 'editedAt'>;
  preferences: MuacPreferences;
}
