import { apiRoutes } from '@pertinho/shared';
import type { AppContext } from '../context';
import { readUploadedPhoto } from '../middleware/photoUpload';
import { getPhotoJpeg, storePhoto } from '../services/accounts/photos';
import { registerUser, updateProfile } from '../services/accounts/profiles';
import type { MountRoute } from './contractRouter';

export function mountAccountRoutes(mountRoute: MountRoute, context: AppContext): void {
  mountRoute(apiRoutes.registerUser, ({ caller, body }) => registerUser(context, caller, body));
  mountRoute(apiRoutes.updateProfile, ({ caller, body }) => updateProfile(context, caller, body));
  mountRoute(apiRoutes.uploadPhoto, ({ caller, query, request, response }) =>
    storePhoto(context, caller, query.kind, () => readUploadedPhoto(request, response)),
  );
  mountRoute(apiRoutes.getPhoto, async ({ caller, params, response }) => {
    const jpeg = await getPhotoJpeg(context, caller, params.photoId);
    response.type('jpeg').send(jpeg);
  });
}
