import * as ExpoCrypto from 'expo-crypto';
import * as ExpoHaptics from 'expo-haptics';
import * as ExpoSecureStore from 'expo-secure-store';

import { expoCrypto } from './crypto';
import { expoHaptics } from './haptics';
import { expoSecureStore } from './secure-store';

jest.mock('expo-crypto', () => ({ getRandomBytesAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  notificationAsync: jest.fn(),
  NotificationFeedbackType: { Error: 'error' },
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 7,
  setItemAsync: jest.fn(),
}));

test('random bytes are encoded with two hexadecimal digits each', async () => {
  ExpoCrypto.getRandomBytesAsync.mockResolvedValue(Uint8Array.of(0, 10, 255));
  expect(await expoCrypto.createRandomHex(3)).toBe('000aff');
});

test('an error plays the error notification', () => {
  ExpoHaptics.notificationAsync.mockResolvedValue();
  expoHaptics.play('error');
  expect(ExpoHaptics.notificationAsync).toHaveBeenCalledWith('error');
});

test('a secret is stored for this device only', async () => {
  await expoSecureStore.setItem('account', 'secret');
  expect(ExpoSecureStore.setItemAsync).toHaveBeenCalledWith('account', 'secret', {
    keychainAccessible: 7,
  });
});
