import { PREMIUM_REQUIRED_CODE } from '@/domain/subscription/subscriptionContracts';

import { RefusalError } from '../platform/errors';
import type { ServerServices } from '../serverServices';
import { loadEntitlement } from './loadEntitlement';

/** Every paid function calls this first. */
export async function assertPremium(uid: string, services: ServerServices): Promise<void> {
  const entitlement = await loadEntitlement(uid, services);
  if (!entitlement?.isPremium) throw new RefusalError(PREMIUM_REQUIRED_CODE);
}
