// What matches the text being typed, below its box.
import { t } from '@vanward/shared';
import type { ComponentProps } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { useWide } from '../../hooks/useWide';
import { shadows } from '../../theme/tokens';
import { Card, LISTBOX_ROLE, ListRow } from '../ui';

export interface Suggestion extends Pick<
  ComponentProps<typeof ListRow>,
  'icon' | 'title' | 'detail' | 'aside'
> {
  key: string;
  onChoose: () => void;
}

interface SuggestionListProps {
  /** An option's id is this and its index. */
  id: string;
  suggestions: Suggestion[];
  activeIndex: number;
  /** It takes room even on a desk, where it would otherwise float over the fields below. */
  inFlow?: boolean;
}

// A browser would move the focus out of the box, which closes the list before the click lands.
const keepFocus = {
  onMouseDown: (event: Event) => event.preventDefault(),
} as ViewProps;

/** Tells screen readers that a text box has this list. */
export const comboboxProps = (
  id: string,
  listed: boolean,
  activeIndex: number
) => ({
  role: 'combobox' as const,
  'aria-expanded': listed,
  'aria-controls': listed ? id : undefined,
  'aria-activedescendant':
    listed && activeIndex >= 0 ? `${id}${activeIndex}` : undefined,
});

export default function SuggestionList({
  id,
  suggestions,
  activeIndex,
  inFlow,
}: SuggestionListProps) {
  const wide = useWide();
  return (
    <Card
      rows
      id={id}
      role={LISTBOX_ROLE}
      aria-label={t('Suggestions')}
      style={[styles.list, wide && !inFlow && styles.floating]}
      {...keepFocus}
    >
      {suggestions.map(({ key, onChoose, ...looks }, index) => (
        <ListRow
          key={key}
          id={`${id}${index}`}
          role="option"
          tabIndex={-1}
          aria-selected={index === activeIndex}
          selected={index === activeIndex}
          trailing={null}
          onPress={onChoose}
          {...looks}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: 6 },
  // The fields below hold still. On a phone the list has to scroll clear of the keyboard.
  floating: {
    ...shadows.overlay,
    position: 'absolute',
    top: '100%',
    width: '100%',
  },
});
