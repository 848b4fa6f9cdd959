// Where files live on the phone, and writing them whole or not at all.
import BlobUtil from 'react-native-blob-util';
import { v4 as uuid } from 'uuid';
import { FileError } from '../../FileError';
import { toFileError } from './faults';

const { fs } = BlobUtil;

export const DRAFT_SUFFIX = '.part';
const NEARLY_FULL_BYTES = 1024 * 1024;

// Not the cache, which the system may purge. iOS moves this folder on update, so only names are stored.
export const pathOf = (name: string) => `${fs.dirs.DocumentDir}/files/${name}`;

export const temporaryPath = (name: string) => `${fs.dirs.CacheDir}/${name}`;

export const toUri = (path: string) =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export const toPath = (uri: string) =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));

export const sizeOf = async (path: string) =>
  Number((await fs.stat(path)).size);

export async function existing(path: string) {
  if (!(await fs.exists(path))) throw new FileError('missing');
  return path;
}

export async function removeIfPresent(path: string) {
  if (await fs.exists(path)) await fs.unlink(path);
}

async function makeFolderFor(path: string) {
  const folder = path.slice(0, path.lastIndexOf('/'));
  await fs.mkdir(folder).catch(async (error: unknown) => {
    if (!(await fs.isDir(folder))) throw error;
  });
}

async function isDiskFull() {
  const space = await fs.df().catch(() => null);
  return Number(space?.free ?? space?.internal_free) < NEARLY_FULL_BYTES;
}

/** `write` fills a draft, which takes the file's place only if it succeeds. */
export async function writeWhole(
  path: string,
  write: (draft: string) => Promise<unknown>
) {
  const draft = `${path}.${uuid()}${DRAFT_SUFFIX}`;
  try {
    await makeFolderFor(path);
    await write(draft);
    // iOS will not move onto an existing file.
    await removeIfPresent(path);
    await fs.mv(draft, path);
  } catch (cause) {
    // A full disk can pass for a broken download, and iOS translates its errors.
    const full = await isDiskFull();
    await removeIfPresent(draft).catch(() => undefined);
    throw full
      ? new FileError('disk-full', { cause })
      : toFileError(cause, 'storage');
  }
}
