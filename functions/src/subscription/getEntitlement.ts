import { GET_ENTITLEMENT } from '@/domain/subscription/subscriptionContracts';

import { defineCallable } from '../platform/defineCallable';
import { loadEntitlement } from './loadEntitlement';

export const getEntitlement = defineCallable(GET_ENTITLEMENT, async ({ uid }, services) => ({
  entitlement: await loadEntitlement(uid, services),
}));
