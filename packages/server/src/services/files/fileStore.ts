// Stored files by key, on disk below DATA_DIR.
import {
  mkdir,
  open,
  opendir,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import { dirname, join } from 'node:path';

export interface FileStore {
  /** Resolves once the whole file is safe on disk; a failure leaves nothing under the key. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  pathOf(key: string): string;
  remove(key: string): Promise<void>;
  /** Includes what an interrupted `put` left behind. */
  keysWrittenBetween(from: Date, to: Date): AsyncIterable<string>;
}

/** Without this, a power cut can forget a file's name although its bytes were flushed. */
async function flushFolder(path: string) {
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

export async function openFileStore(dataDir: string): Promise<FileStore> {
  const root = join(dataDir, 'files');
  await mkdir(root, { recursive: true, mode: 0o700 });
  const pathOf = (key: string) => join(root, key.slice(0, 2), key);

  return {
    pathOf,
    async put(key, bytes) {
      const path = pathOf(key);
      const partial = `${path}.partial`;
      await mkdir(dirname(path), { recursive: true });
      try {
        await writeFile(partial, bytes, { flush: true });
        await rename(partial, path);
      } finally {
        await rm(partial, { force: true });
      }
      await flushFolder(dirname(path));
    },
    remove: key => rm(pathOf(key), { force: true }),
    async *keysWrittenBetween(from, to) {
      for await (const entry of await opendir(root, { recursive: true })) {
        if (!entry.isFile()) continue;
        const file = await stat(pathOf(entry.name)).catch(() => null);
        if (file && file.mtime >= from && file.mtime < to) yield entry.name;
      }
    },
  };
}
