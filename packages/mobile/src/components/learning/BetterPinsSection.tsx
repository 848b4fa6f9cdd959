// The suggested pins of the firm or of one client, one at a time. It is absent while there are none.
import { betterPinApi, formatCount } from '@vanward/shared';
import { useFocusedQuery } from '../../hooks/server/useFocusedQuery';
import ScreenSection from '../layout/ScreenSection';
import BetterPinCard from './BetterPinCard';

interface BetterPinsSectionProps {
  clientId?: string;
}

export default function BetterPinsSection({
  clientId,
}: BetterPinsSectionProps) {
  const { data } = useFocusedQuery(betterPinApi.list, { query: { clientId } });
  const pins = data?.pins ?? [];
  if (!pins[0]) return null;
  return (
    <ScreenSection
      title={
        pins.length > 1
          ? `A better pin, 1 of ${formatCount(pins.length)}`
          : 'A better pin'
      }
    >
      <BetterPinCard pin={pins[0]} />
    </ScreenSection>
  );
}
