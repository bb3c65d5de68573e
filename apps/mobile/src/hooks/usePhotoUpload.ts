import type { Photo, PhotoKind } from '@pertinho/shared';
import { useState } from 'react';
import type { PickedImage } from '../device/types';
import { useAction } from './apiHooks';
import { useAppClient } from './AppClientContext';

/** Uploads a picked image. If `onUploaded` rejects, that too is a failure that can be retried. */
export function usePhotoUpload(kind: PhotoKind, onUploaded: (photo: Photo) => unknown) {
  const { uploadPhoto } = useAppClient();
  const [fraction, setFraction] = useState(0);
  const upload = useAction(async (image: PickedImage) => {
    setFraction(0);
    await onUploaded(await uploadPhoto(kind, image, setFraction));
  });
  const image = upload.variables;

  return {
    /** The latest picked image, whether or not it was uploaded. */
    localUri: image?.uri,
    isUploading: upload.isPending,
    fraction,
    error: upload.error,
    uploadImage: (pickedImage: PickedImage) => upload.mutate(pickedImage),
    retryUpload: () => image && upload.mutate(image),
  };
}
