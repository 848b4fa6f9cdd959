// The client list, a page at a time, with its search and filters.
import {
  clientApi,
  CLIENTS_PAGE_SIZE,
  t,
  type Client,
  type ClientFilter,
} from '@vanward/shared';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  EmptyState,
  ErrorState,
  LoadingState,
  PageControls,
  PillGroup,
  SearchField,
  type Option,
} from '../../../../components/ui';
import { useFocusedQuery } from '../../../../hooks/server/useFocusedQuery';
import { useSettled } from '../../../../hooks/useSettled';
import { useRoomFor } from '../../../../theme/textScale';
import { space } from '../../../../theme/tokens';
import ClientList from './ClientList';
import ClientTable from './ClientTable';

interface ClientBrowserProps {
  onOpen: (client: Client) => void;
}

export const WHOLE_LIST = { q: '', show: 'all' as ClientFilter, page: 1 };

const filterOptions = (): Option<ClientFilter>[] => [
  { value: 'all', label: t('All') },
  { value: 'repeating', label: t('Standing orders') },
  { value: 'duplicates', label: t('Duplicates') },
];
const emptyWords = () => ({
  all: {
    title: t('No client matches'),
    message: t('Try part of a name, a number, a street or a phone number.'),
  },
  repeating: {
    title: t('No standing orders'),
    message: t('Open a client to add one, or choose Repeat on any task.'),
  },
  duplicates: {
    title: t('No duplicates'),
    message: t('Clients who look alike are listed here, ready to be merged.'),
  },
});
const TYPING_PAUSE_MS = 120;
const TABLE_FROM = 900;

export default function ClientBrowser({ onOpen }: ClientBrowserProps) {
  const Rows = useRoomFor(TABLE_FROM) ? ClientTable : ClientList;
  const [{ q: typed, show, page }, setView] = useState(WHOLE_LIST);
  const q = useSettled(typed.trim(), TYPING_PAUSE_MS);
  const { data, error, refetch } = useFocusedQuery(
    clientApi.list,
    { query: { q, show, page } },
    { keepPrevious: true }
  );

  function renderRows() {
    if (!data)
      return error ? (
        <ErrorState
          title={t('The clients could not be loaded')}
          error={error}
          onRetry={refetch}
        />
      ) : (
        <LoadingState />
      );
    if (data.total === 0)
      return (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          {...emptyWords()[q ? 'all' : show]}
        />
      );
    return (
      <>
        {(data.total > CLIENTS_PAGE_SIZE || page > 1) && (
          <PageControls
            page={page}
            pageSize={CLIENTS_PAGE_SIZE}
            total={data.total}
            onChange={next => setView({ q: typed, show, page: next })}
          />
        )}
        <Rows clients={data.clients} onOpen={onOpen} />
      </>
    );
  }

  return (
    <View style={styles.browser}>
      <View style={styles.controls}>
        <View style={styles.search}>
          <SearchField
            label={t('Search the clients')}
            maxLength={200}
            value={typed}
            onChangeText={next => setView({ q: next, show, page: 1 })}
          />
        </View>
        <PillGroup
          label={t('Show')}
          options={filterOptions()}
          value={show}
          onChange={next => setView({ q: typed, show: next, page: 1 })}
        />
      </View>
      {renderRows()}
    </View>
  );
}

const styles = StyleSheet.create({
  browser: { flexGrow: 1, gap: space.m },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.l,
    rowGap: space.s,
  },
  search: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
});
