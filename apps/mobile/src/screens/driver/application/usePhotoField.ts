import type { PhotoKind } from '@pertinho/shared';
import { useController } from 'react-hook-form';
import type { PickedImage } from '../../../device/types';
import { usePhotoSource } from '../../../hooks/usePhotoSource';
import { usePhotoUpload } from '../../../hooks/usePhotoUpload';
import type { ApplicationForm } from './applicationValues';

/** Connects the upload of one photo to its two form values, the id and the URL. */
export function usePhotoField(form: ApplicationForm, kind: PhotoKind) {
  const id = useController({ control: form.control, name: `${kind}PhotoId` });
  const url = useController({ control: form.control, name: `photoUrls.${kind}` });
  const uploadedSource = usePhotoSource(url.field.value);
  const upload = usePhotoUpload(kind, (photo) => setPhoto(photo.id, photo.url));

  function setPhoto(photoId: string, photoUrl: string) {
    form.clearErrors(id.field.name);
    id.field.onChange(photoId);
    url.field.onChange(photoUrl);
  }

  function replacePhoto(image: PickedImage) {
    // If this upload fails, the replaced photo must not be submitted in its place.
    setPhoto('', '');
    upload.uploadImage(image);
  }

  return {
    kind,
    upload,
    source: upload.localUri ? { uri: upload.localUri } : uploadedSource,
    isUploaded: id.field.value !== '',
    fieldError: id.fieldState.error,
    replacePhoto,
  };
}

export type PhotoField = ReturnType<typeof usePhotoField>;
