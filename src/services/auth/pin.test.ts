import { checkPin, getPinState, savePin } from './pin';
import { createFakeSecureStore } from '../../../dev/fakes/fake-secure-store';
import { nodeCrypto } from '../../../dev/fakes/node-crypto';

async function createServicesWithPin() {
  const services = { crypto: nodeCrypto, secureStore: createFakeSecureStore() };
  await savePin(services, '2580');
  return services;
}

async function enterWrongPins(services, attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) await checkPin(services, '0000');
}

test('the same PIN is stored with a different hash each time', async () => {
  const readHash = async ({ secureStore }) => JSON.parse(await secureStore.getItem('pin')).pinHash;
  expect(await readHash(await createServicesWithPin())).not.toBe(
    await readHash(await createServicesWithPin()),
  );
});

test('the correct PIN is accepted on the fifth attempt', async () => {
  const services = await createServicesWithPin();
  await enterWrongPins(services, 4);
  expect((await checkPin(services, '2580')).isCorrect).toBe(true);
});

test('the correct PIN is refused after five wrong ones', async () => {
  const services = await createServicesWithPin();
  await enterWrongPins(services, 5);
  expect((await checkPin(services, '2580')).isCorrect).toBe(false);
});

test('the correct PIN resets the attempt count', async () => {
  const services = await createServicesWithPin();
  await enterWrongPins(services, 4);
  await checkPin(services, '2580');
  expect((await checkPin(services, '0000')).remainingAttemptCount).toBe(4);
});

test('an attempt that is interrupted before the comparison is counted', async () => {
  const services = await createServicesWithPin();
  await enterWrongPins(services, 4);
  const crypto = { ...nodeCrypto, hashText: () => Promise.reject(new Error('Interrupted')) };
  await checkPin({ ...services, crypto }, '0000').catch(() => undefined);
  expect(await getPinState(services)).toBe('exhausted');
});
