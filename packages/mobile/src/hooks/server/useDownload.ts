// Fetches a file from the server and hands it to the user, saying so if that fails.
import type { Endpoint, EndpointInput } from '@vanward/shared';
import { useDevice } from '../../device/DeviceProvider';
import { useAttempt } from '../useAttempt';
import { useHttp } from './useHttp';

export function useDownload() {
  const { files } = useDevice();
  const http = useHttp();
  const attempt = useAttempt();
  return <E extends Endpoint & { produces: string }>(
    endpoint: E,
    input: EndpointInput<E>,
    fileName: string,
    mime: string = endpoint.produces
  ) =>
    attempt(() =>
      files.handOver({ ...http.locate(endpoint, input), fileName, mime })
    );
}
