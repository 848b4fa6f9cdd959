// The ways to narrow the list and the map: by tile, by search and by state.
import { stateLabels, t, TASK_STATES } from '@vanward/shared';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import ChevronsDownUp from 'lucide-react-native/icons/chevrons-down-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import {
  searchLabel,
  useOpenSearch,
} from '../../../../components/search/searchContext';
import {
  IconButton,
  MenuButton,
  Pill,
  SearchField,
} from '../../../../components/ui';
import { isBareKey } from '../../../../helpers/keys/isBareKey';
import { useInUse } from '../../../../hooks/useInUse';
import { useScreenKeys } from '../../../../hooks/useScreenKeys';
import { useWide } from '../../../../hooks/useWide';
import { space } from '../../../../theme/tokens';
import type { Day } from '../day/buildDay';
import type { BoardView } from '../view/useBoardView';
import DayTiles, { tileLabels } from './DayTiles';

interface FilterBarProps {
  day: Day;
  view: BoardView;
  onSearchFocus: () => void;
  onSearchSubmit: () => void;
}

export default function FilterBar({
  day,
  view: { filters, filter: onChange, anyCollapsed, toggleAll },
  onSearchFocus,
  onSearchSubmit,
}: FilterBarProps) {
  const wide = useWide();
  const hasFleet = useInUse('fleet');
  const openSearch = useOpenSearch();
  const search = useRef<TextInput>(null);
  useScreenKeys(event => {
    if (!isBareKey(event, '/')) return;
    event.preventDefault();
    search.current?.focus();
  });
  const driver = day.groups.find(
    group => group.driverId === filters.driverId
  )?.driver;
  const untiled = TASK_STATES.find(
    state => state === filters.state && !tileLabels().has(state)
  );
  const states = [null, ...TASK_STATES].map(state => ({
    label: state ? stateLabels()[state] : t('All states'),
    onPress: () => onChange({ state }),
  }));
  return (
    <View style={styles.bar}>
      <DayTiles
        day={day}
        value={filters.state}
        onChange={state => onChange({ state })}
      />
      <View style={styles.line}>
        <View style={styles.search}>
          <SearchField
            ref={search}
            label={t('Search tasks')}
            value={filters.query}
            onChangeText={query => onChange({ query })}
            onFocus={onSearchFocus}
            onSubmitEditing={onSearchSubmit}
          />
        </View>
        {!wide && (
          <IconButton
            variant="secondary"
            icon={CalendarSearch}
            label={searchLabel()}
            onPress={() => openSearch?.(filters.query)}
          />
        )}
        {hasFleet && (
          <IconButton
            variant="secondary"
            icon={anyCollapsed ? ChevronsUpDown : ChevronsDownUp}
            label={anyCollapsed ? t('Expand all') : t('Collapse the routes')}
            onPress={toggleAll}
          />
        )}
        <MenuButton
          label={t('Filter by state')}
          icon={ListFilter}
          variant="secondary"
          items={states}
        />
      </View>
      {(driver || untiled) && (
        <View style={[styles.line, styles.pills]}>
          {driver && (
            <Pill
              selected
              icon={X}
              label={t('Only {driver}', { driver: driver.name })}
              onPress={() => onChange({ driverId: undefined })}
            />
          )}
          {untiled && (
            <Pill
              selected
              icon={X}
              label={stateLabels()[untiled]}
              onPress={() => onChange({ state: null })}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.s, paddingHorizontal: space.m, paddingBottom: space.m },
  line: { flexDirection: 'row', gap: space.s },
  search: { flex: 1 },
  pills: { flexWrap: 'wrap', marginVertical: -space.xs },
});
