import { useMemo } from 'react';
import { useAppClient } from './AppClientContext';
import { useAppState } from './useAppState';

/** Returns the expo-image `source` of a photo on the API, or null with no `photoUrl`. */
export function usePhotoSource(photoUrl: string | null | undefined) {
  const { apiUrl } = useAppClient();
  const accessToken = useAppState((state) => state.accessToken);

  return useMemo(() => {
    if (!photoUrl || !accessToken) return null;
    const uri = `${apiUrl}${photoUrl}`;
    // The default cache key includes the headers, so each new token would download the photo again.
    return { uri, cacheKey: uri, headers: { Authorization: `Bearer ${accessToken}` } };
  }, [apiUrl, photoUrl, accessToken]);
}
