import type { AppThunk } from '../../app/store';
import type { PinAttempts } from '../device/deviceSchema';
import { deviceUpdated } from '../device/deviceSlice';
import { selectMember } from '../members/memberSelectors';
import { memberSaved } from '../members/membersSlice';
import { ChangeError, requireRecord } from '../persistence/ChangeError';
import { commitChange } from '../persistence/commitChange';
import { type ChangeThunk, runChange, runParentChange } from '../persistence/runChange';
import { settingsUpdated } from '../settings/settingsSlice';
import { hashCredentials, type PinCredentials } from './pinCredentials';
import { addFailure, getRemainingLockoutMs, NO_PIN_ATTEMPTS } from './pinLockout';
import { selectIsPinRequired, selectPinAttempts } from './pinSelectors';
import { normaliseRecoveryCode } from './recoveryCode';

export type Verification = 'accepted' | 'rejected' | 'locked';

const saveAttempts =
  (memberId: string, attempts: PinAttempts): AppThunk<Promise<void>> =>
  (dispatch, getState) => {
    const pinAttemptsByMemberId = {
      ...getState().device.pinAttemptsByMemberId,
      [memberId]: attempts,
    };
    return dispatch(commitChange(deviceUpdated({ pinAttemptsByMemberId })));
  };

/**
 * Stores the attempt as a failure before it compares `secret`, so that neither a failing write
 * nor a terminated process gives a free guess.
 */
const verifyAttempt =
  (memberId: string, secret: string, storedHash: string | null): AppThunk<Promise<Verification>> =>
  async (dispatch, getState, { pinHasher }) => {
    const attempts = selectPinAttempts(getState(), memberId);
    const nowMs = getState().clock.instantMs;
    if (getRemainingLockoutMs(attempts, nowMs) > 0) {
      return 'locked';
    }
    await dispatch(saveAttempts(memberId, addFailure(attempts, nowMs)));
    if (storedHash === null || !(await pinHasher.verifySecret(secret, storedHash))) {
      return 'rejected';
    }
    await dispatch(saveAttempts(memberId, NO_PIN_ATTEMPTS));
    return 'accepted';
  };

const verifyRecoveryCode =
  (memberId: string, text: string): AppThunk<Promise<Verification>> =>
  (dispatch, getState) => {
    const { recoveryCodeHash } = requireRecord(selectMember(getState(), memberId));
    return dispatch(verifyAttempt(memberId, normaliseRecoveryCode(text), recoveryCodeHash));
  };

const savePin =
  (memberId: string, credentials: PinCredentials): AppThunk<Promise<void>> =>
  async (dispatch, getState, { pinHasher }) => {
    const member = requireRecord(selectMember(getState(), memberId));
    if (member.role !== 'parent') {
      throw new ChangeError('invalidInput');
    }
    const hashes = await hashCredentials(credentials, pinHasher);
    await dispatch(commitChange(memberSaved({ ...member, ...hashes })));
  };

/** Makes the member active, unless they have a PIN and `pin` is not accepted. */
export const switchMember = (memberId: string, pin = ''): ChangeThunk<Verification> =>
  runChange(async (dispatch, getState) => {
    const member = requireRecord(selectMember(getState(), memberId));
    const verification = selectIsPinRequired(getState(), member)
      ? await dispatch(verifyAttempt(memberId, pin, member.pinHash))
      : 'accepted';
    if (verification === 'accepted') {
      await dispatch(commitChange(settingsUpdated({ activeMemberId: memberId })));
    }
    return verification;
  });

/** Sets or replaces the PIN of any parent. */
export const setPin = (memberId: string, credentials: PinCredentials): ChangeThunk =>
  runParentChange(savePin(memberId, credentials));

export const checkRecoveryCode = (memberId: string, text: string): ChangeThunk<Verification> =>
  runChange(verifyRecoveryCode(memberId, text));

/** Replaces a forgotten PIN, and the recovery code that was used for it. */
export const resetPin = (
  memberId: string,
  recoveryCodeText: string,
  credentials: PinCredentials,
): ChangeThunk<Verification> =>
  runChange(async dispatch => {
    const verification = await dispatch(verifyRecoveryCode(memberId, recoveryCodeText));
    if (verification === 'accepted') {
      await dispatch(savePin(memberId, credentials));
    }
    return verification;
  });

export const dismissPinOffer = (): ChangeThunk =>
  runParentChange(commitChange(deviceUpdated({ shouldOfferPins: false })));
