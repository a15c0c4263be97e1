import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  getRandomBytesAsync,
  randomUUID,
} from 'expo-crypto';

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
    const bytes = await getRandomBytesAsync(byteCount);
    return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
