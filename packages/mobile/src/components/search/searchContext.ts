// How any of a dispatcher's screens opens the search of every day.
import { createContext, useContext } from 'react';

export const searchLabel = () => 'Search every day';

/** Null for a driver, who has no search. */
export const OpenSearchContext = createContext<
  ((query?: string) => void) | null
>(null);

export const useOpenSearch = () => useContext(OpenSearchContext);
