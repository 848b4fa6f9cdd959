// The address of a picture that a tracking link shows.
import { trackingApi } from '@vanward/shared';
import { useHttp } from '../../hooks/server/useHttp';

export function useTrackedFile(token: string) {
  const http = useHttp();
  return (storageKey: string) =>
    http.locate(trackingApi.file, { params: { token, storageKey } }).url;
}
