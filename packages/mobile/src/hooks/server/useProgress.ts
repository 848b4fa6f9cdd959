// Follows a long call by the id that it was sent with.
import { progressApi, type Progress } from '@vanward/shared';
import { useState } from 'react';
import { useApiQuery } from './useApiQuery';

const EVERY_MS = 300;

/** Keeps the last report once the call ends, so that a bar never jumps back while the answer arrives. */
export function useProgress(id: string, firstStage: string): Progress {
  const [latest, setLatest] = useState({ stage: firstStage, share: 0 });
  const { data } = useApiQuery(
    progressApi.get,
    { params: { id } },
    { everyMs: EVERY_MS }
  );
  if (data?.progress && data.progress !== latest) setLatest(data.progress);
  return latest;
}
