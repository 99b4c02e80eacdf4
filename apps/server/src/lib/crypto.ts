import { createHash, hkdfSync, randomBytes } from 'node:crypto';
import { CompactEncrypt, compactDecrypt } from 'jose';

const KEY_LENGTH_BYTES = 32;

export function createRandomToken(): string {
  return randomBytes(KEY_LENGTH_BYTES).toString('base64url');
}

export function hashSha256(data: string | Uint8Array): string {
  return createHash('sha256').update(data).digest('hex');
}

/** Derives an independent key from `APP_SECRET` for each purpose. */
export function deriveKey(appSecret: string, purpose: string): Uint8Array<ArrayBuffer> {
  return new Uint8Array(hkdfSync('sha256', appSecret, '', purpose, KEY_LENGTH_BYTES));
}

export function encryptText(text: string, key: Uint8Array): Promise<string> {
  return new CompactEncrypt(Buffer.from(text))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(key);
}

export async function decryptText(ciphertext: string, key: Uint8Array): Promise<string> {
  const { plaintext } = await compactDecrypt(ciphertext, key);
  return new TextDecoder().decode(plaintext);
}
