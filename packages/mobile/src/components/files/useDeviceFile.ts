// Brings a file onto the device for showing, and tries again when the connection returns.
import { useEffect, useState } from 'react';
import { useDevice } from '../../device/DeviceProvider';
import type { StoredFile } from '../../device/types';
import { selectOffline } from '../../store/connectionSlice';
import { cacheFile, type ServerFile } from '../../store/fileCache';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** A file on the server, or one that was made on this device. */
export type ViewableFile = ServerFile | StoredFile;

interface Outcome {
  request: string;
  copy?: { name: string; uri: string };
  error?: unknown;
}

/** A null file fetches nothing. */
export function useDeviceFile(file: ViewableFile | null) {
  const { files } = useDevice();
  const dispatch = useAppDispatch();
  const offline = useAppSelector(selectOffline);
  const [tries, setTries] = useState(0);
  const [outcome, setOutcome] = useState<Outcome>();
  const {
    storageKey,
    name: ownName,
    mime,
    sizeBytes,
  }: Partial<ServerFile & StoredFile> = file ?? {};
  const source = ownName ?? storageKey;
  const request = `${source} ${tries}`;

  useEffect(() => {
    if (!source || !mime) return;
    let wanted = true;
    const fetchCopy = async () => {
      const name =
        ownName ??
        (await dispatch(cacheFile({ storageKey: source, mime, sizeBytes })));
      return { name, uri: await files.uri(name) };
    };
    fetchCopy().then(
      copy => wanted && setOutcome({ request, copy }),
      (error: unknown) => wanted && setOutcome({ request, error })
    );
    return () => {
      wanted = false;
    };
  }, [dispatch, files, request, source, ownName, mime, sizeBytes, offline]);

  const { copy, error }: Partial<Outcome> =
    outcome?.request === request ? outcome : {};
  return { copy, error, retry: () => setTries(tries + 1) };
}
