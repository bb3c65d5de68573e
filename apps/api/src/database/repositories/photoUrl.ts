import { apiRoutes, buildRoutePath } from '@pertinho/shared';

export function buildPhotoUrl(photoId: string): string {
  return buildRoutePath(apiRoutes.getPhoto, { photoId });
}
