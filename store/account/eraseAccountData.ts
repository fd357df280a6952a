import type { AppServices } from '@/services/appServices';
import { deletePhotoFiles } from '@/services/corrections/photoFiles';
import { deleteSharedFile } from '@/services/shareJsonFile';
import { eraseOwnerData } from '@/store/persistence/ownerData';

import { EXPORT_FILE_NAME } from './exportData';
import { removePendingSignIn } from './pendingSignIn';

/** Removes the keys and files of `uid` from the device. Each step must be safe to repeat. */
export async function eraseAccountData(services: AppServices, uid: string): Promise<void> {
  deleteSharedFile(EXPORT_FILE_NAME);
  await deletePhotoFiles(uid);
  await removePendingSignIn(services.keyValueStore);
  await eraseOwnerData(services, uid);
}
