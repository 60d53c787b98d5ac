import {
  createOptionalTextSchema,
  positiveQuantitySchema,
  quantityTextSchema,
} from './fieldSchemas';

test.each([
  ['', 'Enter an amount.'],
  ['two', 'Enter a number, such as 2, 0.5 or 1/2.'],
  [' 1,000 ', '“1,000” can be read in two ways. Write it like 1000, 1.5 or 1 1/2.'],
  ['0.0625', 'Use up to three decimal places.'],
  ['0', 'Enter more than 0.'],
  ['1/9000', 'Enter more than 0.'],
  ['100001', 'Enter 100000 or less.'],
])('a quantity field names the cause of refusing %j', (text, expected) => {
  const { error } = quantityTextSchema.pipe(positiveQuantitySchema).safeParse(text);

  expect(error?.issues.map(({ message }) => message)).toEqual([expected]);
});

test('blank optional text becomes null', () => {
  expect(createOptionalTextSchema(10).parse('  ')).toBeNull();
});
