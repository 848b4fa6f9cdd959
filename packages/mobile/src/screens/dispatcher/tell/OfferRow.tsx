// One client, their slot, and where its message goes.
import { useNavigation } from '@react-navigation/native';
import { formatSlot, formatTime, t, type SlotOffer } from '@vanward/shared';
import { StyleSheet } from 'react-native';
import DriverMark from '../../../components/tasks/DriverMark';
import { describeToldSlot } from '../../../components/tasks/taskWords';
import { AppText, CheckRow, ListRow } from '../../../components/ui';
import {
  mailStatusWords,
  reasonFor,
} from '../../../helpers/words/mailStatuses';
import { useOrganisation } from '../../../hooks/useMembership';
import { useWide } from '../../../hooks/useWide';
import type { DispatcherNavigation } from '../../../navigation/dispatcherRoutes';
import { useAppSelector } from '../../../store/hooks';
import { selectMembersById } from '../../../store/live/liveSelectors';
import { GUTTER } from '../../../theme/tokens';

interface OfferRowProps {
  offer: SlotOffer;
  ticked: boolean;
  onTick: (wanted: boolean) => void;
}

function listFacts(offer: SlotOffer, timezone: string) {
  const { standing, recipient, arrivalAt, mailStatus, toldSlot, slot } = offer;
  const state = mailStatus
    ? (reasonFor(mailStatus, offer.byText) ??
      mailStatusWords()[mailStatus].label)
    : arrivalAt &&
      t('Expected {time}', { time: formatTime(arrivalAt, timezone) });
  return [
    recipient ?? offer.address,
    standing !== 'opted_out' && state,
    !offer.driverId && t('No driver yet'),
    offer.missesWindow && t('After its window'),
    toldSlot &&
      toldSlot.start !== slot?.start &&
      describeToldSlot(toldSlot, timezone),
  ];
}

export default function OfferRow({ offer, ticked, onTick }: OfferRowProps) {
  const navigation = useNavigation<DispatcherNavigation>();
  const { timezone } = useOrganisation();
  const driver = useAppSelector(selectMembersById)[offer.driverId ?? ''];
  const { taskId, slot, standing } = offer;
  const wide = useWide();
  const times = slot && formatSlot(slot, timezone);
  const name = [!wide && times, offer.clientName ?? offer.title]
    .filter(Boolean)
    .join(' · ');
  const row = {
    leading: <DriverMark driver={driver ?? null} />,
    detail: listFacts(offer, timezone).filter(Boolean).join(' · '),
    aside: wide && times && (
      <AppText
        variant="row"
        weight={600}
        tabular
        tone={offer.missesWindow ? 'trouble' : undefined}
      >
        {times}
      </AppText>
    ),
    style: styles.row,
  };

  return standing === 'to_tell' ? (
    <CheckRow {...row} label={name} value={ticked} onChange={onTick} />
  ) : (
    <ListRow
      {...row}
      title={name}
      detailTone={standing === 'bounced' ? 'trouble' : undefined}
      onPress={() => navigation.navigate('TaskDetail', { taskId })}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: GUTTER } });
