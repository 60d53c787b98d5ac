import { Buffer, pbkdf2, randomBytes, timingSafeEqual } from 'react-native-quick-crypto';

import type { PinHasher } from '../shared/services/PinHasher';

/** A stored hash names its own count, so this one can be raised without invalidating PINs. */
const ITERATION_COUNT = 210_000;
const SALT_BYTE_COUNT = 16;
const KEY_BYTE_COUNT = 32;
/** `pbkdf2-sha256:<iteration count>:<salt>:<key>`, with the salt and the key in hexadecimal. */
const STORED_HASH_PATTERN = /^pbkdf2-sha256:([1-9]\d{0,6}):([\da-f]{32}):([\da-f]{64})$/;

const deriveKey = (secret: string, salt: Buffer, iterationCount: number): Promise<Buffer> =>
  new Promise((resolve, reject) => {
    pbkdf2(secret, salt, iterationCount, KEY_BYTE_COUNT, 'sha256', (error, key) =>
      key ? resolve(key) : reject(error),
    );
  });

const hashSecret: PinHasher['hashSecret'] = async secret => {
  const salt = randomBytes(SALT_BYTE_COUNT);
  const key = await deriveKey(secret, salt, ITERATION_COUNT);
  return `pbkdf2-sha256:${ITERATION_COUNT}:${salt.toString('hex')}:${key.toString('hex')}`;
};

const verifySecret: PinHasher['verifySecret'] = async (secret, storedHash) => {
  const [, iterationCount, saltHex, keyHex] = STORED_HASH_PATTERN.exec(storedHash) ?? [];
  if (!saltHex || !keyHex) {
    return false;
  }
  const key = await deriveKey(secret, Buffer.from(saltHex, 'hex'), Number(iterationCount));
  return timingSafeEqual(key, Buffer.from(keyHex, 'hex'));
};

export const pinHasher: PinHasher = {
  hashSecret,
  verifySecret,
  createRandomBytes: byteCount => Uint8Array.from(randomBytes(byteCount)),
};
