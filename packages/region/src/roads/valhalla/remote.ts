// The operator's own Valhalla server, asked within that server's default limits.
import type { EngineAction, RoadEngine } from './types';

const TIMEOUT_MS = 60_000;
const PATHS: Record<EngineAction, string> = {
  locate: 'locate',
  matrix: 'sources_to_targets',
  route: 'route',
};

export const openRemoteEngine = (url: string): RoadEngine => ({
  lanes: 4,
  maxPairs: 2500,
  maxSpanM: 200_000,
  async ask({ action, request }, { signal } = {}) {
    const timeout = AbortSignal.timeout(TIMEOUT_MS);
    const response = await fetch(
      `${url.replace(/\/+$/, '')}/${PATHS[action]}`,
      {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(request),
        signal: signal ? AbortSignal.any([signal, timeout]) : timeout,
      }
    );
    const body = (await response.json()) as {
      error_code?: number;
      error?: string;
    };
    if (response.ok) return { answer: body };
    const message = body.error ?? `Valhalla answered ${response.status}`;
    return { refusal: { code: body.error_code, message } };
  },
  close: () => undefined,
});
