import { createHmac } from 'node:crypto';
import { EncryptJWT, jwtDecrypt } from 'jose';

/** Encrypts a JSON value that must be stored for a short time but must not be readable from the database. */
export function encryptValue(secret: string, value: unknown): Promise<string> {
  return new EncryptJWT({ value })
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveKey(secret, 'encryption'));
}

export async function decryptValue<Value>(secret: string, ciphertext: string): Promise<Value> {
  const { payload } = await jwtDecrypt<{ value: Value }>(ciphertext, deriveKey(secret, 'encryption'));
  return payload.value;
}

/** Unlike a plain hash, this does not let a reader of the database recover `text` by guessing its digits. */
export function computeKeyedDigest(secret: string, text: string): string {
  return createHmac('sha256', deriveKey(secret, 'digest')).update(text, 'utf16le').digest('base64');
}

function deriveKey(secret: string, purpose: 'encryption' | 'digest'): Buffer {
  return createHmac('sha256', secret).update(purpose).digest();
}
