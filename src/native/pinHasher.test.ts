import { pbkdf2Sync } from 'node:crypto';

import { pinHasher } from './pinHasher';

/** Node's OpenSSL replaces the library's native objects. */
jest.mock('react-native-nitro-modules', () => {
  const crypto = require('node:crypto');
  const toView = arrayBuffer => new Uint8Array(arrayBuffer);
  const toArrayBuffer = bytes => Uint8Array.from(bytes).buffer;
  const hybridObjects = {
    Pbkdf2: {
      pbkdf2: async (secret, salt, ...parameters) =>
        toArrayBuffer(crypto.pbkdf2Sync(toView(secret), toView(salt), ...parameters)),
    },
    Random: {
      randomFillSync: (buffer, ...range) => crypto.randomFillSync(toView(buffer), ...range),
    },
    Utils: {
      stringToBuffer: (text, encoding) =>
        toArrayBuffer(require('node:buffer').Buffer.from(text, encoding)),
      timingSafeEqual: (first, second) => crypto.timingSafeEqual(toView(first), toView(second)),
    },
  };
  return { NitroModules: { createHybridObject: name => hybridObjects[name] } };
});
jest.mock('react-native-quick-base64', () => ({}));

const SALT_HEX = '00112233445566778899aabbccddeeff';

test('a PIN matches its own hash', async () => {
  expect(await pinHasher.verifySecret('0042', await pinHasher.hashSecret('0042'))).toBe(true);
});

test('another PIN does not match', async () => {
  expect(await pinHasher.verifySecret('0043', await pinHasher.hashSecret('0042'))).toBe(false);
});

test('the same PIN gets a different hash each time', async () => {
  expect(await pinHasher.hashSecret('0042')).not.toBe(await pinHasher.hashSecret('0042'));
});

test('a standard PBKDF2 hash with another iteration count is verified', async () => {
  const key = pbkdf2Sync('0042', Buffer.from(SALT_HEX, 'hex'), 1000, 32, 'sha256');
  const storedHash = `pbkdf2-sha256:1000:${SALT_HEX}:${key.toString('hex')}`;
  expect(await pinHasher.verifySecret('0042', storedHash)).toBe(true);
});

test.each([
  '',
  '0042',
  `pbkdf2-sha256:1000:${SALT_HEX}:`,
  `pbkdf2-sha256:1000:${SALT_HEX}:abcd`,
  `pbkdf2-sha256:0:${SALT_HEX}:${SALT_HEX}${SALT_HEX}`,
  `pbkdf2-sha256:99999999999:${SALT_HEX}:${SALT_HEX}${SALT_HEX}`,
])('the malformed hash "%s" matches no PIN', async storedHash => {
  expect(await pinHasher.verifySecret('0042', storedHash)).toBe(false);
});

test('random bytes have the requested length and differ between calls', () => {
  const bytes = pinHasher.createRandomBytes(12);
  expect(bytes).toHaveLength(12);
  expect(bytes).not.toEqual(pinHasher.createRandomBytes(12));
});
