import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  getRandomBytesAsync,
  randomUUID,
} from 'expo-crypto';

import { formatHex } from './format-hex';

export interface Crypto {
  createUuid(): string;
  createRandomHex(byteCount: number): Promise<string>;
  /** Returns the SHA-256 digest in hexadecimal. */
  hashText(text: string): Promise<string>;
}

export const expoCrypto: Crypto = {
  createUuid: randomUUID,
  async createRandomHex(byteCount) {
    // The synchronous getRandomBytes may fall back to Math.random in development.
    return formatHex(await getRandomBytesAsync(byteCount));
  },
  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
