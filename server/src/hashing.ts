import { createHash } from 'node:crypto';

export function calculateSha256(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

export function calculateHexSha256(data: Buffer | string): string {
  return createHash('sha256').update(data).digest('hex');
}

/** Returns a short identifier that changes whenever the JSON form of `value` does. */
export function calculateVersion(value: unknown): string {
  return calculateSha256(JSON.stringify(value)).slice(0, 12);
}
