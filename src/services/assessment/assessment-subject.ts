import type { GrowthStandards } from '@domain/growth-standards';
import type { Assessment } from '@domain/records';

import type { ChildRecords } from '../database/child-repository';
import type { AssessmentDraft } from './assessment-draft';
import type { MuacPreferences } from './muac-preferences';

/** What an assessment starts from. */
export interface AssessmentSubject extends ChildRecords {
  /** The assessment that is being corrected. */
  replaced: Assessment | null;
  /** The assessment of this visit, when its route is reopened after Save. */
  saved: Assessment | null;
  growthStandards: GrowthStandards | null;
  draft: Omit<AssessmentDraft, 'editedAt'>;
  preferences: MuacPreferences;
}
