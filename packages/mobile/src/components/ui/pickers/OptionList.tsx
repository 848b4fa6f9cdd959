// The options of a choice, with a search once there are many.
import { t } from '@vanward/shared';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { ARROW_STEPS } from '../../../helpers/keys/arrowSteps';
import { moveFocus } from '../../../helpers/keys/moveFocus';
import { takeFocus } from '../../../helpers/keys/takeFocus';
import { searchFor } from '../../../helpers/search';
import { useWide } from '../../../hooks/useWide';
import { space } from '../../../theme/tokens';
import AppIcon from '../content/AppIcon';
import AppText from '../content/AppText';
import type { ChoiceProps } from '../controls/choices';
import SearchField from '../controls/SearchField';
import ListRow from '../lists/ListRow';
import { LISTBOX_ROLE } from './listboxRole';

const SEARCH_FROM = 9;

export default function OptionList<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const wide = useWide();
  const [query, setQuery] = useState('');
  const matches = searchFor(query);
  const found = options.filter(option => matches(option.label, option.detail));
  const searchable = options.length >= SEARCH_FROM;
  const first = options.find(option => option.value === value) ?? options[0];
  return (
    <View
      onKeyDownCapture={event =>
        moveFocus(event, 'input, [role=option]', ARROW_STEPS)
      }
      style={styles.list}
    >
      {searchable && (
        <View style={wide ? styles.search : styles.sheetSearch}>
          <SearchField
            label={t('Search')}
            autoFocus={wide}
            value={query}
            onChangeText={setQuery}
            onSubmitEditing={() => found[0] && onChange(found[0].value)}
          />
        </View>
      )}
      {found.length === 0 ? (
        <AppText tone="neutral" centred style={styles.nothing}>
          {t('Nothing matches. Try another word.')}
        </AppText>
      ) : (
        <FlatList
          role={LISTBOX_ROLE}
          aria-label={label}
          data={found}
          initialNumToRender={14}
          keyboardShouldPersistTaps="handled"
          keyExtractor={option => String(option.value)}
          renderItem={({ item }) => (
            <ListRow
              ref={item === first && !searchable ? takeFocus : null}
              role="option"
              aria-selected={item.value === value}
              selected={item.value === value}
              title={item.label}
              detail={item.detail}
              icon={item.icon}
              leading={item.leading}
              trailing={
                item.value === value && (
                  <AppIcon icon={Check} size={18} tone="info" />
                )
              }
              onPress={() => onChange(item.value)}
            />
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1 },
  search: { padding: space.s },
  sheetSearch: { paddingVertical: space.s, paddingHorizontal: space.l },
  nothing: { padding: space.xl },
});
