import type { Services } from '../services';

export const PIN_LENGTH = 4;
const MAX_PIN_ATTEMPT_COUNT = 5;

const PIN_KEY = 'pin';
const SALT_BYTE_COUNT = 16;

type PinServices = Pick<Services, 'crypto' | 'secureStore'>;

interface StoredPin {
  salt: string;
  pinHash: string;
  attemptCount: number;
}

export type PinState = 'unset' | 'set' | 'exhausted';

export interface PinCheck {
  isCorrect: boolean;
  remainingAttemptCount: number;
}

async function readPin({ secureStore }: PinServices): Promise<StoredPin | null> {
  return JSON.parse((await secureStore.getItem(PIN_KEY)) ?? 'null');
}

function writePin({ secureStore }: PinServices, storedPin: StoredPin): Promise<void> {
  return secureStore.setItem(PIN_KEY, JSON.stringify(storedPin));
}

export async function getPinState(services: PinServices): Promise<PinState> {
  const storedPin = await readPin(services);
  if (!storedPin) return 'unset';
  return storedPin.attemptCount >= MAX_PIN_ATTEMPT_COUNT ? 'exhausted' : 'set';
}

export async function savePin(services: PinServices, pin: string): Promise<void> {
  const salt = await services.crypto.createRandomHex(SALT_BYTE_COUNT);
  await writePin(services, {
    salt,
    pinHash: await services.crypto.hashText(salt + pin),
    attemptCount: 0,
  });
}

export function deletePin({ secureStore }: PinServices): Promise<void> {
  return secureStore.removeItem(PIN_KEY);
}

export async function checkPin(services: PinServices, pin: string): Promise<PinCheck> {
  const storedPin = await readPin(services);
  if (!storedPin || storedPin.attemptCount >= MAX_PIN_ATTEMPT_COUNT) {
    return { isCorrect: false, remainingAttemptCount: 0 };
  }
  // The attempt is stored before the comparison, so killing the app cannot undo a wrong guess.
  const attemptCount = storedPin.attemptCount + 1;
  await writePin(services, { ...storedPin, attemptCount });

  if ((await services.crypto.hashText(storedPin.salt + pin)) !== storedPin.pinHash) {
    return { isCorrect: false, remainingAttemptCount: MAX_PIN_ATTEMPT_COUNT - attemptCount };
  }
  await writePin(services, { ...storedPin, attemptCount: 0 });
  return { isCorrect: true, remainingAttemptCount: MAX_PIN_ATTEMPT_COUNT };
}
