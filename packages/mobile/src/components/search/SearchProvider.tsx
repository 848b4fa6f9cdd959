// Holds the search over all of a dispatcher's screens, and listens for its key.
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { OpenSearchContext } from './searchContext';
import SearchSheet from './SearchSheet';

interface SearchProviderProps {
  onOpenTask: (taskId: string) => void;
  children: ReactNode;
}

const isSearchKey = ({
  key,
  ctrlKey,
  metaKey,
  shiftKey,
  altKey,
}: KeyboardEvent) =>
  (ctrlKey || metaKey) && !shiftKey && !altKey && key.toLowerCase() === 'k';

export default function SearchProvider({
  onOpenTask,
  children,
}: SearchProviderProps) {
  // The last search is kept, in case the task that was opened is the wrong one.
  const [search, setSearch] = useState({ open: false, query: '' });
  const open = useCallback(
    (query?: string) =>
      setSearch(last => ({ open: true, query: query || last.query })),
    []
  );

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const handleKey = (event: KeyboardEvent) => {
      if (!isSearchKey(event)) return;
      event.preventDefault();
      if (!document.querySelector('[aria-modal]')) open();
    };
    // A text field keeps its keys from bubbling.
    document.addEventListener('keydown', handleKey, true);
    return () => document.removeEventListener('keydown', handleKey, true);
  }, [open]);

  return (
    <OpenSearchContext value={open}>
      {children}
      {search.open && (
        <SearchSheet
          initialQuery={search.query}
          onOpenTask={onOpenTask}
          onClose={query => setSearch({ open: false, query })}
        />
      )}
    </OpenSearchContext>
  );
}
