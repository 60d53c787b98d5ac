/** Quantities are exact to three decimals. */
const QUANTITY_SCALE = 1000;

const DECIMAL_PATTERN = /^(\d+[.,]?|\d*[.,]\d+)$/;
const FRACTION_PATTERN = /^(?:(\d+)(?: +| *- *))?(\d+) *[/⁄] *(\d+)$/;
const VULGAR_FRACTION_PATTERN = /[¼-¾⅐-⅞]/;
/** `1,000` is one in some regions and one thousand in others. */
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const EXCESS_DECIMALS_PATTERN = /[.,]\d{3}0*[1-9]/;

export type QuantityProblem = 'empty' | 'unreadable' | 'ambiguous' | 'tooPrecise';

export const toThousandths = (quantity: number): number => Math.round(quantity * QUANTITY_SCALE);

export const roundQuantity = (quantity: number): number => toThousandths(quantity) / QUANTITY_SCALE;

const readDecimal = (text: string): number | QuantityProblem => {
  if (THOUSANDS_PATTERN.test(text)) {
    return 'ambiguous';
  }
  return EXCESS_DECIMALS_PATTERN.test(text) ? 'tooPrecise' : Number(text.replace(',', '.'));
};

const readFraction = (text: string): number | QuantityProblem => {
  const [, whole, numeratorText, denominatorText] = FRACTION_PATTERN.exec(text) ?? [];
  const numerator = Number(numeratorText);
  const denominator = Number(denominatorText);
  if (!denominator || (whole && numerator >= denominator)) {
    return 'unreadable';
  }
  // `11/2` is usually `1 1/2` typed without the space.
  if (numerator >= 10 && numerator > denominator) {
    return 'ambiguous';
  }
  return roundQuantity(Number(whole ?? 0) + numerator / denominator);
};

/** Returns the value of a decimal, fraction or mixed number, or the reason that it has none. */
export const readQuantity = (text: string): number | QuantityProblem => {
  // NFKC expands `½` to `1⁄2`; the space keeps `2½` from becoming `21⁄2`.
  const normalisedText = text.replace(VULGAR_FRACTION_PATTERN, ' $&').normalize('NFKC').trim();
  if (normalisedText === '') {
    return 'empty';
  }
  return DECIMAL_PATTERN.test(normalisedText)
    ? readDecimal(normalisedText)
    : readFraction(normalisedText);
};

export const parseQuantity = (text: string): number | null => {
  const reading = readQuantity(text);
  return typeof reading === 'number' ? reading : null;
};

/** Returns text that `parseQuantity` accepts: 1.125 is `1.1250`, because `1.125` is ambiguous. */
export const formatQuantity = (quantity: number): string => {
  const text = String(roundQuantity(quantity));
  return THOUSANDS_PATTERN.test(text) ? `${text}0` : text;
};
