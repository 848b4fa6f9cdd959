// Follows a driver's changes, as a push service's sender would on the server.
import { POLL_HOLD_MS, type Changes } from '@vanward/shared';
import type { PushSession } from '../../../packages/mobile/src/device/types';

async function readChanges(
  { serverUrl, token }: PushSession,
  cursor: string | null,
  signal: AbortSignal
) {
  const query = cursor ? `?cursor=${encodeURIComponent(cursor)}` : '';
  const response = await fetch(`${serverUrl}/api/changes${query}`, {
    headers: { Authorization: `Bearer ${token}` },
    signal,
  });
  return response.ok ? ((await response.json()) as Changes) : null;
}

export async function pollChanges(
  session: PushSession,
  signal: AbortSignal,
  onChanges: (changes: Changes) => void
) {
  let cursor: string | null = null;
  while (!signal.aborted) {
    const changes: Changes | null = await readChanges(
      session,
      cursor,
      signal
    ).catch(() => null);
    if (signal.aborted) return;
    if (changes) {
      cursor = changes.cursor;
      onChanges(changes);
    } else {
      await new Promise(resolve => setTimeout(resolve, POLL_HOLD_MS));
    }
  }
}
