// Keeps the bytes behind each picked file, which the app knows only by its URI.
import { FileError } from '../FileError';
import type { PickedFile } from '../types';

const blobs = new Map<string, Blob>();

export function holdPicked(file: File): PickedFile {
  const uri = URL.createObjectURL(file);
  blobs.set(uri, file);
  return {
    fileName: file.name,
    mime: file.type || 'application/octet-stream',
    sizeBytes: file.size,
    uri,
  };
}

/** Reads it now, so that a file since moved or changed is not taken for a network fault. */
export async function readPicked({ uri, mime }: PickedFile) {
  const bytes = await blobs
    .get(uri)
    ?.arrayBuffer()
    .catch(() => null);
  if (!bytes) throw new FileError('missing');
  return new Blob([bytes], { type: mime });
}
