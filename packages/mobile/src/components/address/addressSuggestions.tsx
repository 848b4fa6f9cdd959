// Matching addresses as the rows of a list of suggestions.
import type { GeocodeResult } from '@vanward/shared';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { Suggestion } from '../forms/SuggestionList';
import { Badge } from '../ui';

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

export const addressSuggestions = (
  results: GeocodeResult[],
  onChoose: (result: GeocodeResult) => void
): Suggestion[] =>
  results.map(result => ({
    key: `${result.label} ${result.lat} ${result.lng}`,
    icon: MapPin,
    title: result.label,
    aside: badgeOf(result),
    onChoose: () => onChoose(result),
  }));
