// The suggested pins of the firm or of one client, one at a time. It is absent while there are none.
import { betterPinApi, t } from '@vanward/shared';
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
          ? t('A better pin, 1 of {count, number}', { count: pins.length })
          : t('A better pin')
      }
    >
      <BetterPinCard pin={pins[0]} />
    </ScreenSection>
  );
}
