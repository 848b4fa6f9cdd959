// The day, the width of its slots, and the message as the first client will read it.
import { inLocale, slotValues, t, wordMessage } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import OfflineBanner from '../../../components/layout/OfflineBanner';
import ScreenSection from '../../../components/layout/ScreenSection';
import AllowanceBanner from '../../../components/organisation/AllowanceBanner';
import MessagePreview from '../../../components/organisation/MessagePreview';
import { DateStepper, PillGroup } from '../../../components/ui';
import { slotWidthOptions } from '../../../helpers/words/messageKinds';
import { useClientLocale } from '../../../hooks/useClientLocale';
import { useOrganisation } from '../../../hooks/useMembership';
import { useToday } from '../../../hooks/useNow';
import { GUTTER, space } from '../../../theme/tokens';
import type { Telling } from './useTelling';

interface SlotChoicesProps {
  telling: Telling;
  onDateChange: (date: string) => void;
}

export default function SlotChoices({
  telling,
  onDateChange,
}: SlotChoicesProps) {
  const { name, timezone, wording, slotMin } = useOrganisation();
  const today = useToday();
  const locale = useClientLocale();
  const { date, data, ticked } = telling;
  const [first] = ticked;
  const reachable = data?.offers.filter(
    ({ recipient, standing }) => recipient && standing !== 'opted_out'
  );

  return (
    <View style={styles.choices}>
      <OfflineBanner />
      <DateStepper value={date} today={today} onChange={onDateChange} />
      <ScreenSection
        title={t('Width of each slot')}
        note={t('Plans and Optimise keep a slot once it has been told.')}
      >
        <PillGroup
          label={t('Width of each slot')}
          options={slotWidthOptions(slotMin)}
          value={telling.slotMin}
          onChange={telling.setSlotMin}
        />
      </ScreenSection>
      {first?.slot && locale && (
        <ScreenSection title={t('What they get')}>
          <MessagePreview
            {...inLocale(locale, () =>
              wordMessage('slot', wording.slot, {
                firm: name,
                client: first.clientName,
                address: first.address,
                reference: first.reference,
                ...slotValues(first.slot!, timezone),
              })
            )}
          />
        </ScreenSection>
      )}
      {data && (
        <AllowanceBanner
          allowance={data.allowance}
          toSend={ticked.length}
          stops={reachable?.length}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.xl, padding: GUTTER },
});
