// Matching addresses as the rows of a list of suggestions.
import { t, type GeocodeResult } from '@vanward/shared';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { Suggestion } from '../forms/SuggestionList';
import { Badge } from '../ui';

const doubtLabels = () => ({
  postcode: t('Other postcode'),
  compass: t('Check the street'),
});

function badgeOf({ doubt, precision, pinKey }: GeocodeResult) {
  if (doubt) return <Badge label={doubtLabels()[doubt]} tone="progress" />;
  if (pinKey)
    return <Badge label={t('Remembered', { context: 'pin' })} tone="neutral" />;
  return (
    precision === 'street' && <Badge label={t('Approximate')} tone="progress" />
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
