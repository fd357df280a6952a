import type { Billing } from './billing';
import { unavailableBilling } from './unavailableBilling';

export function createDeviceBilling(): Billing {
  return unavailableBilling;
}
