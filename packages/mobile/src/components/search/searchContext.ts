// How any of a dispatcher's screens opens the search of every day.
import { t } from '@vanward/shared';
import { createContext, useContext } from 'react';

export const searchLabel = () => t('Search every day');

/** Null for a driver, who has no search. */
export const OpenSearchContext = createContext<
  ((query?: string) => void) | null
>(null);

export const useOpenSearch = () => useContext(OpenSearchContext);
