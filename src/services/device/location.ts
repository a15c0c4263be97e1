import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { Coordinates } from '@domain/centre-selection';

export interface Location {
  /** Never shows a dialog. Resolves to null without permission or a fix; a fix can take minutes. */
  getPosition(): Promise<Coordinates | null>;
  /** Shows the system's dialog, if the system still allows one. */
  requestPermission(): Promise<boolean>;
}

const MAX_POSITION_AGE_MS = 10 * 60_000;

export const expoLocation: Location = {
  async getPosition() {
    const { status } = await getForegroundPermissionsAsync();
    if (status !== PermissionStatus.GRANTED) return null;
    try {
      const { coords } =
        (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
        (await getCurrentPositionAsync({
          // Lower accuracies use no satellites, and so find no position without the internet.
          accuracy: Accuracy.High,
          mayShowUserSettingsDialog: false,
        }));
      return { lat: coords.latitude, lng: coords.longitude };
    } catch {
      // expo-location rejects when location is switched off or finds no fix.
      return null;
    }
  },
  requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,
};
