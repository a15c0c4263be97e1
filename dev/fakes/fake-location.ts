import type { Coordinates } from '@domain/centre-selection';
import type { Location } from '@/services/device/location';

export class FakeLocation implements Location {
  /** A promise that never settles stands for a slow fix. */
  position: Coordinates | null | Promise<Coordinates | null> = null;
  isPermissionGranted = false;
  willGrantPermission = false;

  async getPosition(): Promise<Coordinates | null> {
    return this.isPermissionGranted ? this.position : null;
  }

  async requestPermission(): Promise<boolean> {
    this.isPermissionGranted ||= this.willGrantPermission;
    return this.isPermissionGranted;
  }
}
