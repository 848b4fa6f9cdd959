// The addresses that match what has been typed so far.
import { geocodeApi, type GeocodeResult } from '@vanward/shared';
import { useApiQuery } from '../../hooks/server/useApiQuery';
import { useSettled } from '../../hooks/useSettled';

const TYPING_PAUSE_MS = 120;
const MIN_LENGTH = 2;
const MAX_SHOWN = 5;

/** Null text looks nothing up. */
export function useSuggestions(text: string | null) {
  const typed = text?.trim() ?? '';
  const query = useSettled(typed, TYPING_PAUSE_MS);
  const wanted = Math.min(typed.length, query.length) >= MIN_LENGTH;
  const { data, error, fetching } = useApiQuery(
    geocodeApi.search,
    wanted ? { body: { query } } : null,
    { keepPrevious: true }
  );
  const results: GeocodeResult[] =
    wanted && data && !error ? data.results.slice(0, MAX_SHOWN) : [];
  return {
    results,
    /** The results are those of the text as it now stands. */
    current: wanted && query === typed && !fetching,
    failed: wanted && !!error,
  };
}
