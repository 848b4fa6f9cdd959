// Uploads and downloads, streamed between the disk and the server.
import BlobUtil from 'react-native-blob-util';
import {
  baseName,
  checkSize,
  checkStatus,
  supervise,
  toAnswer,
} from '../../common/transfers';
import type { Download, Upload } from '../../types';
import { existing, pathOf, sizeOf, toPath, writeWhole } from './disk';
import { toFileError } from './faults';

function failNetwork(cause: unknown): never {
  throw toFileError(cause, 'network');
}

/** A compressed answer's length is not the file's. */
function announcedSize(rawHeaders: Record<string, string>) {
  const headers = new Headers(rawHeaders);
  const length = headers.get('content-length');
  return length && !headers.has('content-encoding')
    ? Number(length)
    : undefined;
}

/** The library resolves on 4xx and 5xx too, having saved the error as the file. */
export function downloadTo(path: string, request: Omit<Download, 'name'>) {
  return writeWhole(path, async draft => {
    const response = await supervise(request, report => {
      const task = BlobUtil.config({ path: draft })
        .fetch('GET', request.url, request.headers)
        .progress(report);
      return { result: task, cancel: () => void task.cancel() };
    }).catch(failNetwork);

    const info = response.info();
    checkStatus(info.status);
    checkSize(
      await sizeOf(draft),
      request.sizeBytes ?? announcedSize(info.headers as Record<string, string>)
    );
  });
}

async function formParts({ file, fields = {} }: Upload) {
  const [path, fileName] =
    'uri' in file
      ? [toPath(file.uri), file.fileName]
      : [pathOf(file.name), baseName(file.name)];
  return [
    ...Object.entries(fields).map(([name, data]) => ({ name, data })),
    {
      name: 'file',
      // The library writes the name into the part's header unescaped.
      filename: fileName.replace(/["\\\r\n]/g, '_'),
      type: file.mime,
      // It would also send a missing file as an empty one.
      data: BlobUtil.wrap(await existing(path)),
    },
  ];
}

export async function upload(request: Upload) {
  const { url } = request;
  const headers = { ...request.headers, 'Content-Type': 'multipart/form-data' };
  const parts = await formParts(request);
  const response = await supervise(request, report => {
    const task = BlobUtil.fetch('POST', url, headers, parts).uploadProgress(
      report
    );
    return { result: task, cancel: () => void task.cancel() };
  }).catch(failNetwork);
  return toAnswer(response.info().status, String(await response.text()));
}
