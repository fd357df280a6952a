import { BackendError } from '../backend/BackendError';
import { OTHER_ACCOUNT_CODE } from './subscriptionContracts';

/** How a purchase or a restoration ended, when it did not activate Premium. */
export type PurchaseOutcome =
  | 'cancelled'
  | 'failed'
  | 'offline'
  /** The store waits for a parent's approval or for a slow payment. */
  | 'pending'
  /** The store has the payment, and the server has not verified it yet. */
  | 'unverified'
  | 'otherAccount'
  | 'noSubscription';

/** `isPaid` tells whether the device's store reports the subscription as active. */
export function getVerificationOutcome(error: unknown, isPaid: boolean): PurchaseOutcome {
  if (!isPaid) return 'noSubscription';
  const isOtherAccount = error instanceof BackendError && error.refusalCode === OTHER_ACCOUNT_CODE;
  return isOtherAccount ? 'otherAccount' : 'unverified';
}
