import type { ReactElement } from 'react';

import { fakeBilling } from '../fakeBilling';
import { ChoiceRow } from './ChoiceRow';

const OUTCOME_OPTIONS = [
  { value: 'success', label: 'Succeeds' },
  { value: 'cancel', label: 'Is cancelled' },
  { value: 'failure', label: 'Fails' },
  { value: 'pending', label: 'Awaits approval' },
  { value: 'noStore', label: 'No store' },
] as const;

const STATE_OPTIONS = [
  { value: 'free', label: 'Free' },
  { value: 'pending', label: 'Pending' },
  { value: 'premium', label: 'Subscribed' },
  { value: 'expired', label: 'Expired' },
] as const;

export function BillingRows(): ReactElement {
  return (
    <>
      <ChoiceRow
        title="Next purchase"
        state={fakeBilling.purchaseOutcome}
        options={OUTCOME_OPTIONS}
      />
      <ChoiceRow title="Store account" state={fakeBilling.storeState} options={STATE_OPTIONS} />
    </>
  );
}
