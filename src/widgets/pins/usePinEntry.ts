import { useState } from 'react';

import { PIN_LENGTH } from '../../features/pins/pinCredentials';

type PinEntry = {
  digitCount: number;
  /** True from the last digit until `onComplete` has settled. */
  isSubmitting: boolean;
  addDigit: (digit: string) => void;
  deleteDigit: () => void;
};

/** Collects digits, passes each complete PIN to `onComplete`, and then starts again. */
export const usePinEntry = (onComplete: (pin: string) => Promise<void> | void): PinEntry => {
  const [digits, setDigits] = useState('');
  const isSubmitting = digits.length === PIN_LENGTH;

  const addDigit = async (digit: string): Promise<void> => {
    if (isSubmitting) {
      return;
    }
    const newDigits = digits + digit;
    setDigits(newDigits);
    if (newDigits.length === PIN_LENGTH) {
      await onComplete(newDigits);
      setDigits('');
    }
  };

  const deleteDigit = (): void => setDigits(isSubmitting ? digits : digits.slice(0, -1));

  return { digitCount: digits.length, isSubmitting, addDigit, deleteDigit };
};
