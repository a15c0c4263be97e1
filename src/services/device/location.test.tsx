import * as ExpoLocation from 'expo-location';

import { expoLocation } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  PermissionStatus: { GRANTED: 'granted' },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const native = jest.mocked(ExpoLocation);

beforeEach(() => {
  jest.resetAllMocks();
  native.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  native.getLastKnownPositionAsync.mockResolvedValue(null);
  native.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 1, longitude: 2 } });
});

it('prefers a recent position to a new fix', async () => {
  native.getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: 3, longitude: 4 } });
  expect(await expoLocation.getPosition()).toEqual({ lat: 3, lng: 4 });
});

it('takes a new fix when no position is recent', async () => {
  expect(await expoLocation.getPosition()).toEqual({ lat: 1, lng: 2 });
});

it('returns null and shows no dialog without permission', async () => {
  native.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  expect(await expoLocation.getPosition()).toBeNull();
  expect(native.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it('returns null when location is switched off', async () => {
  native.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  expect(await expoLocation.getPosition()).toBeNull();
});

it('asks for a satellite fix, which needs no connection', async () => {
  await expoLocation.getPosition();
  expect(native.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ accuracy: ExpoLocation.Accuracy.High }),
  );
});
