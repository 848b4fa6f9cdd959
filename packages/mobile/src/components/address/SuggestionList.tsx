// The matching addresses, below the box in which one is typed.
import type { GeocodeResult } from '@vanward/shared';
import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, type ViewProps } from 'react-native';
import { useWide } from '../../hooks/useWide';
import { shadows } from '../../theme/tokens';
import { Badge, Card, LISTBOX_ROLE, ListRow } from '../ui';

interface SuggestionListProps {
  /** An option's id is this and its index. */
  id: string;
  results: GeocodeResult[];
  activeIndex: number;
  onChoose: (result: GeocodeResult) => void;
}

// A browser would move the focus out of the box, which closes the list before the click lands.
const keepFocus = {
  onMouseDown: (event: Event) => event.preventDefault(),
} as ViewProps;

const DOUBT_LABELS = {
  postcode: 'Other postcode',
  compass: 'Check the street',
};

function badgeOf({ doubt, precision, pinKey }: GeocodeResult) {
  if (doubt) return <Badge label={DOUBT_LABELS[doubt]} tone="progress" />;
  if (pinKey) return <Badge label="Remembered" tone="neutral" />;
  return (
    precision === 'street' && <Badge label="Approximate" tone="progress" />
  );
}

export default function SuggestionList({
  id,
  results,
  activeIndex,
  onChoose,
}: SuggestionListProps) {
  const wide = useWide();
  return (
    <Card
      rows
      id={id}
      role={LISTBOX_ROLE}
      aria-label="Suggestions"
      style={[styles.list, wide && styles.floating]}
      {...keepFocus}
    >
      {results.map((result, index) => (
        <ListRow
          key={`${result.label} ${result.lat} ${result.lng}`}
          id={`${id}${index}`}
          role="option"
          tabIndex={-1}
          aria-selected={index === activeIndex}
          selected={index === activeIndex}
          icon={MapPin}
          title={result.label}
          trailing={null}
          aside={badgeOf(result)}
          onPress={() => onChoose(result)}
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
