import { hash, randomBytes } from 'node:crypto';

export function generateSecret(byteCount = 32): string {
  return randomBytes(byteCount).toString('hex');
}

/** For random secrets only, which need neither a salt nor a slow hash. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret);
}
