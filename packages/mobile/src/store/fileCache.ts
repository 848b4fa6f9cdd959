// The device's copies of the server's files, which open offline once they are here.
import { fileApi, type TaskDocument } from '@vanward/shared';
import { selectDocuments, selectProofs } from './live/liveSelectors';
import type { AppThunk } from './types';

/** A document or a proof. Of a task's signature, only the key and type are known. */
export type ServerFile = Pick<TaskDocument, 'storageKey' | 'mime'> & {
  sizeBytes?: number;
};

const FOLDER = 'cache';

export const extensionOf = (mime: string) => mime.slice(mime.indexOf('/') + 1);

const nameOf = ({ storageKey, mime }: ServerFile) =>
  `${FOLDER}/${storageKey}.${extensionOf(mime)}`;

const downloads = new Map<string, Promise<void>>();

/** Gives the name of the copy, downloading it first if need be. */
export const cacheFile =
  (file: ServerFile): AppThunk<Promise<string>> =>
  async (_dispatch, _getState, { device: { files }, http }) => {
    const { storageKey, sizeBytes } = file;
    const name = nameOf(file);
    if (await files.exists(name)) return name;
    const download =
      downloads.get(name) ??
      files
        .download({
          ...http.locate(fileApi.download, { params: { storageKey } }),
          name,
          sizeBytes,
        })
        .finally(() => downloads.delete(name));
    downloads.set(name, download);
    await download;
    return name;
  };

/** Keeps only the files of a driver's current tasks, and so none after sign-out. */
export const pruneFileCache =
  (): AppThunk =>
  async (_, getState, { device: { files } }) => {
    // Whatever cannot be removed now goes the next time.
    const names = await files.list(FOLDER).catch(() => []);
    const kept = new Set(
      [...selectDocuments(getState()), ...selectProofs(getState())].map(nameOf)
    );
    await Promise.allSettled(
      names.filter(name => !kept.has(name)).map(name => files.remove(name))
    );
  };
