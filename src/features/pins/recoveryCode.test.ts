import { webCryptoPinHasher } from '../../../test/fakes/webCryptoPinHasher';
import { createRecoveryCode, formatRecoveryCode, normaliseRecoveryCode } from './recoveryCode';

const createCodeFromByte = (byte: number) =>
  createRecoveryCode({
    ...webCryptoPinHasher,
    createRandomBytes: byteCount => new Uint8Array(byteCount).fill(byte),
  });

const CHARACTER_OF_EACH_BYTE = Array.from(
  { length: 256 },
  (_, byte) => createCodeFromByte(byte)[0],
);

test('a code has 12 characters', () => {
  expect(createRecoveryCode(webCryptoPinHasher)).toHaveLength(12);
});

test('no byte gives a look-alike character', () => {
  expect(CHARACTER_OF_EACH_BYTE.join('')).not.toMatch(/[0OQ1IL2Z5S6G8BUV]/);
});

test('every character is equally likely', () => {
  const byteCounts = [...new Set(CHARACTER_OF_EACH_BYTE)].map(
    character => CHARACTER_OF_EACH_BYTE.filter(other => other === character).length,
  );

  expect(byteCounts).toEqual(Array(16).fill(16));
});

test('a code is shown in groups of four', () => {
  expect(formatRecoveryCode('ACDEHJKM3479')).toBe('ACDE-HJKM-3479');
});

test.each(['ACDE-HJKM-3479', 'acdehjkm3479', ' acde hjkm 3479 ', 'Acde–Hjkm—3479'])(
  '"%s" is read as the same code',
  text => {
    expect(normaliseRecoveryCode(text)).toBe('ACDEHJKM3479');
  },
);
