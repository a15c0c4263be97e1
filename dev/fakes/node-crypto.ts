import { createHash, randomBytes, randomUUID } from 'node:crypto';

import type { Crypto } from '@/services/device/crypto';

export const nodeCrypto: Crypto = {
  createUuid: randomUUID,
  createRandomHex: async (byteCount) => randomBytes(byteCount).toString('hex'),
  hashText: async (text) => createHash('sha256').update(text).digest('hex'),
};
