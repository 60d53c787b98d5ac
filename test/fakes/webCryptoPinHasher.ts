import type { PinHasher } from '../../src/shared/services/PinHasher';

const ITERATION_COUNT = 1000;

const toHex = (bytes: Uint8Array) =>
  Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');

const createRandomBytes = (byteCount: number) => crypto.getRandomValues(new Uint8Array(byteCount));

const hashWithSalt = async (secret: string, salt: string) => {
  const encoder = new TextEncoder();
  const key = await crypto.subtle.importKey('raw', encoder.encode(secret), 'PBKDF2', false, [
    'deriveBits',
  ]);
  const bits = await crypto.subtle.deriveBits(
    { name: 'PBKDF2', hash: 'SHA-256', salt: encoder.encode(salt), iterations: ITERATION_COUNT },
    key,
    256,
  );
  return `${salt}:${toHex(new Uint8Array(bits))}`;
};

/** Real PBKDF2 for Node and the browser, with few iterations and a plain comparison. */
export const webCryptoPinHasher: PinHasher = {
  createRandomBytes,
  hashSecret: secret => hashWithSalt(secret, toHex(createRandomBytes(16))),
  verifySecret: async (secret, storedHash) =>
    (await hashWithSalt(secret, storedHash.split(':')[0])) === storedHash,
};
