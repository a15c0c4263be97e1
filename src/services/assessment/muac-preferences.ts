import { defineValueKey } from '@/services/database/value-store';
import type { Assessment } from '@domain/records';

export interface MuacPreferences {
  /** The method that the MUAC step opens with. */
  method: Assessment['muacSource'];
  /** Whether the worker has checked the size of a printed Kula tape. */
  isPrintChecked: boolean;
}

export const MUAC_PREFERENCES_KEY = defineValueKey<MuacPreferences>('muacPreferences');

export const DEFAULT_MUAC_PREFERENCES: MuacPreferences = {
  method: 'camera',
  isPrintChecked: false,
};
