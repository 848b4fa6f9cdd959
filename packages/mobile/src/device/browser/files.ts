// Files kept in IndexedDB, so that they outlast a reload and open offline.
import { del, get, keys, set } from 'idb-keyval';
import {
  baseName,
  checkSize,
  checkStatus,
  toAnswer,
} from '../common/transfers';
import { FileError } from '../FileError';
import type { Files, Transfer } from '../types';
import { readPicked } from './pickedBlobs';
import { sendRequest } from './request';
import { failStorage, openDatabase } from './storage';

const SAVE_DIALOG_MS = 60_000;

const database = openDatabase('files');
const objectUrls = new Map<string, string>();

/** Safari's private tabs refuse to store a Blob, which is what releases before 2.0.0 left here. */
type Stored = { bytes: ArrayBuffer; type: string } | Blob;

const find = (name: string) => get<Stored>(name, database).catch(failStorage);

export async function readStored(name: string) {
  const stored = await find(name);
  if (!stored) throw new FileError('missing');
  return stored instanceof Blob
    ? stored
    : new Blob([stored.bytes], { type: stored.type });
}

function releaseUrl(name: string) {
  const url = objectUrls.get(name);
  if (url) URL.revokeObjectURL(url);
  objectUrls.delete(name);
}

async function store(name: string, blob: Blob) {
  const stored: Stored = { bytes: await blob.arrayBuffer(), type: blob.type };
  await set(name, stored, database).catch(failStorage);
  releaseUrl(name);
  // Asks the browser not to evict unsent proof when space runs low.
  if (window.isSecureContext) void navigator.storage.persist();
}

async function fetchBlob(transfer: Transfer) {
  const { status, blob } = await sendRequest(transfer, 'GET');
  checkStatus(status);
  return blob;
}

export const files: Files = {
  savePng(name, base64) {
    const bytes = Uint8Array.from(atob(base64), byte => byte.charCodeAt(0));
    return store(name, new Blob([bytes], { type: 'image/png' }));
  },

  savePicked: async (name, file) => store(name, await readPicked(file)),

  exists: async name => (await find(name)) !== undefined,

  async list(folder) {
    const names = await keys<string>(database).catch(failStorage);
    return names.filter(name => name === `${folder}/${baseName(name)}`);
  },

  async remove(name) {
    await del(name, database).catch(failStorage);
    releaseUrl(name);
  },

  async uri(name) {
    const blob = await readStored(name);
    const url = objectUrls.get(name) ?? URL.createObjectURL(blob);
    objectUrls.set(name, url);
    return url;
  },

  async download(request) {
    const blob = await fetchBlob(request);
    checkSize(blob.size, request.sizeBytes);
    await store(request.name, blob);
  },

  async upload({ file, fields = {}, ...transfer }) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields))
      form.append(name, value);
    if ('uri' in file)
      form.append('file', await readPicked(file), file.fileName);
    else form.append('file', await readStored(file.name), baseName(file.name));

    const { status, blob } = await sendRequest(transfer, 'POST', form);
    return toAnswer(status, await blob.text());
  },

  async handOver(request) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await fetchBlob(request));
    link.download = request.fileName;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), SAVE_DIALOG_MS);
  },
};
