// The clients whose name or number fits what has been typed so far.
import { clientApi } from '@vanward/shared';
import { useApiQuery } from '../../hooks/server/useApiQuery';
import { useSettled } from '../../hooks/useSettled';

const TYPING_PAUSE_MS = 60;
const MAX_LENGTH = 200;

export function useClientSuggestions(text: string) {
  const typed = text.trim().slice(0, MAX_LENGTH);
  const q = useSettled(typed, TYPING_PAUSE_MS);
  const { data, error, fetching } = useApiQuery(
    clientApi.suggest,
    q ? { query: { q } } : null,
    { keepPrevious: true }
  );
  return {
    clients: typed && q && data && !error ? data.clients : [],
    /** The search is over for the text as it now stands. */
    current: !!typed && typed === q && !fetching,
    error,
  };
}
