import { useMutation } from '@tanstack/react-query';
import * as ImagePicker from 'expo-image-picker';
import { useEffect } from 'react';

import { MAX_PAGE_COUNT } from '@/domain/corrections/correctionSchemas';
import type { PhotoProblem, PhotoSource } from '@/domain/corrections/photoTypes';
import type { CorrectionDraft } from '@/domain/records/correctionDraftSchemas';
import { useAppDispatch } from '@/hooks/useStore';
import { addPage } from '@/store/corrections/draftPages';

/** `interrupted` is a pick during which Android ended the app's activity. */
type PickSource = PhotoSource | 'interrupted';

type PhotoPicker = {
  pickPhotos: (source: PhotoSource) => void;
  isBusy: boolean;
  problem: PhotoProblem | undefined;
};

async function findPermissionProblem(source: PickSource): Promise<PhotoProblem | undefined> {
  if (source === 'camera') {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    return granted ? undefined : 'cameraDenied';
  }
  if (source === 'gallery') {
    const { granted } = await ImagePicker.requestMediaLibraryPermissionsAsync();
    return granted ? undefined : 'galleryDenied';
  }
  return undefined;
}

function launchPicker(
  source: PickSource,
  selectionLimit: number,
): ReturnType<typeof ImagePicker.getPendingResultAsync> {
  if (source === 'interrupted') return ImagePicker.getPendingResultAsync();
  if (source === 'camera') return ImagePicker.launchCameraAsync({ mediaTypes: 'images' });
  return ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit,
  });
}

/** Adds photos from the camera or the gallery to the draft. */
export function usePhotoPicker({ id, pages }: CorrectionDraft): PhotoPicker {
  const dispatch = useAppDispatch();
  const freePageCount = MAX_PAGE_COUNT - pages.length;

  async function addPhotos(source: PickSource): Promise<PhotoProblem | undefined> {
    const permissionProblem = await findPermissionProblem(source);
    if (permissionProblem) return permissionProblem;

    const result = await launchPicker(source, freePageCount);
    if (!result || !('assets' in result) || result.canceled) return undefined;

    let problem: PhotoProblem | undefined;
    if (result.assets.length > freePageCount) problem = 'tooMany';
    for (const { uri } of result.assets.slice(0, freePageCount)) {
      try {
        await dispatch(addPage(id, uri));
      } catch {
        problem = 'unreadable';
      }
    }
    return problem;
  }

  const { mutate, data, isPending, isError } = useMutation({ mutationFn: addPhotos });
  useEffect(() => mutate('interrupted'), [mutate]);

  return {
    pickPhotos: mutate,
    isBusy: isPending,
    problem: isError ? 'unreadable' : data,
  };
}
