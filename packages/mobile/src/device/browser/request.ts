// One transfer over XMLHttpRequest, which unlike fetch reports an upload's progress.
import { supervise } from '../common/transfers';
import { FileError } from '../FileError';
import type { Transfer } from '../types';

interface Answer {
  status: number;
  blob: Blob;
}

export function sendRequest(
  transfer: Transfer,
  method: string,
  form?: FormData
) {
  return supervise(transfer, report => {
    const request = new XMLHttpRequest();
    request.open(method, transfer.url);
    request.responseType = 'blob';
    for (const [name, value] of Object.entries(transfer.headers ?? {})) {
      request.setRequestHeader(name, value);
    }
    (form ? request.upload : request).onprogress = ({ loaded, total }) =>
      report(loaded, total);

    const result = new Promise<Answer>((resolve, reject) => {
      request.onload = () =>
        resolve({ status: request.status, blob: request.response as Blob });
      request.onerror = request.onabort = () =>
        reject(new FileError('network'));
    });
    request.send(form);
    return { result, cancel: () => request.abort() };
  });
}
