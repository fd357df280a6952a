import {
  type Entitlement,
  entitlementSchema,
  getEntitlementPath,
} from '@/domain/subscription/entitlement';

import type { ServerServices } from '../serverServices';

export async function loadEntitlement(
  uid: string,
  { firestore }: ServerServices,
): Promise<Entitlement | null> {
  const snapshot = await firestore.doc(getEntitlementPath(uid)).get();
  return snapshot.exists ? entitlementSchema.parse(snapshot.data()) : null;
}
