// The rules of an upload or download, whichever library carries it.
import { FileError } from '../FileError';
import type { Transfer, UploadAnswer } from '../types';

const STALL_MS = 60_000;

interface RunningTransfer<Result> {
  result: Promise<Result>;
  cancel(): void;
}

export type ReportBytes = (done: number, total: number) => void;

/** A slow transfer may take as long as it needs, but one that stops moving fails. */
export function supervise<Result>(
  { signal, onProgress }: Transfer,
  start: (report: ReportBytes) => RunningTransfer<Result>
) {
  return new Promise<Result>((resolve, reject) => {
    if (signal?.aborted) throw new FileError('cancelled');
    let stallTimer: ReturnType<typeof setTimeout> | undefined;

    const running = start((done, total) => {
      awaitProgress();
      if (total > 0) onProgress?.(Math.min(1, done / total));
    });
    const handleAbort = () => stop('cancelled');

    function awaitProgress() {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(() => stop('network'), STALL_MS);
    }
    function stop(code: FileError['code']) {
      reject(new FileError(code));
      running.cancel();
    }

    awaitProgress();
    signal?.addEventListener('abort', handleAbort);
    void running.result.then(resolve, reject).finally(() => {
      clearTimeout(stallTimer);
      signal?.removeEventListener('abort', handleAbort);
    });
  });
}

export function checkStatus(status: number) {
  if (status !== 200) throw new FileError('refused', { status });
}

export function checkSize(sizeBytes: number, expected = sizeBytes) {
  if (sizeBytes !== expected) throw new FileError('incomplete');
}

export function toAnswer(status: number, text: string): UploadAnswer {
  try {
    return { status, body: JSON.parse(text) };
  } catch {
    return { status, body: null };
  }
}

export const baseName = (name: string) => name.slice(name.lastIndexOf('/') + 1);
