// Durable files on a phone.
import { saveDocuments } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import type { Files } from '../../types';
import {
  DRAFT_SUFFIX,
  existing,
  pathOf,
  removeIfPresent,
  temporaryPath,
  toPath,
  toUri,
  writeWhole,
} from './disk';
import { failStorage, isCancellation } from './faults';
import { downloadTo, upload } from './transfer';

const { fs } = BlobUtil;

export const files: Files = {
  savePng: (name, base64) =>
    writeWhole(pathOf(name), draft => fs.writeFile(draft, base64, 'base64')),

  async savePicked(name, file) {
    const source = await existing(toPath(file.uri));
    await writeWhole(pathOf(name), draft => fs.cp(source, draft));
  },

  exists: name => fs.exists(pathOf(name)),

  async list(folder) {
    if (!(await fs.isDir(pathOf(folder)))) return [];
    const entries = await fs.lstat(pathOf(folder)).catch(failStorage);
    return entries
      .filter(
        ({ type, filename }) =>
          type === 'file' && !filename.endsWith(DRAFT_SUFFIX)
      )
      .map(({ filename }) => `${folder}/${filename}`);
  },

  remove: name => removeIfPresent(pathOf(name)).catch(failStorage),
  uri: async name => toUri(await existing(pathOf(name))),
  download: request => downloadTo(pathOf(request.name), request),
  upload,

  async handOver(request) {
    const fileName = request.fileName.replaceAll('/', '-');
    const path = temporaryPath(`exports/${fileName}`);
    await downloadTo(path, request);
    try {
      const [saved] = await saveDocuments({
        sourceUris: [toUri(path)],
        mimeType: request.mime,
        fileName,
        copy: true,
      });
      if (saved.error) failStorage(saved.error);
    } catch (error) {
      if (!isCancellation(error)) failStorage(error);
    } finally {
      await removeIfPresent(path);
    }
  },
};
