// Each kind of message, whether it is sent, and how many the organisation may send.
import {
  formatDuration,
  MESSAGE_KINDS,
  MESSAGE_SWITCHES,
  messageApi,
  messagesPerStop,
  t,
  type Allowance,
  type MessageKind,
  type Organisation,
} from '@vanward/shared';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import ScreenSection from '../../../../components/layout/ScreenSection';
import AllowanceBanner from '../../../../components/organisation/AllowanceBanner';
import { Card, ListRow } from '../../../../components/ui';
import { messageWords } from '../../../../helpers/words/messageKinds';
import { useApiQuery } from '../../../../hooks/server/useApiQuery';
import { useOrganisation } from '../../../../hooks/useMembership';
import MessageSheet from './MessageSheet';

const ICONS = {
  slot: CalendarClock,
  on_the_way: Truck,
  running_late: ClockAlert,
  done: CircleCheck,
  missed: CircleX,
};

function summarise(kind: MessageKind, organisation: Organisation) {
  if (kind === 'slot') return formatDuration(organisation.slotMin * 60);
  return organisation[MESSAGE_SWITCHES[kind]] ? t('On') : t('Off');
}

function describeReach(
  { canText, perDay }: Allowance,
  organisation: Organisation
) {
  const stops = Math.floor(perDay / messagesPerStop(organisation));
  return [
    canText
      ? t(
          'A client gets a mail, or a text if you have only their phone number.'
        )
      : t('These go to each client who has an e-mail address.'),
    t(
      '{count, plural, one {You may send {messages, number} a day, which with these settings covers about # stop.} other {You may send {messages, number} a day, which with these settings covers about # stops.}}',
      { count: stops, messages: perDay }
    ),
  ].join(' ');
}

export default function MessagesSection() {
  const organisation = useOrganisation();
  const { data: allowance } = useApiQuery(messageApi.allowance, {});
  const [editing, setEditing] = useState<MessageKind>();
  return (
    <ScreenSection
      title={t('Messages to clients')}
      note={allowance && describeReach(allowance, organisation)}
    >
      {allowance && <AllowanceBanner allowance={allowance} />}
      <Card rows>
        {MESSAGE_KINDS.map(kind => (
          <ListRow
            key={kind}
            icon={ICONS[kind]}
            title={messageWords()[kind].title}
            detail={messageWords()[kind].when}
            value={summarise(kind, organisation)}
            onPress={() => setEditing(kind)}
          />
        ))}
      </Card>
      {editing && (
        <MessageSheet kind={editing} onClose={() => setEditing(undefined)} />
      )}
    </ScreenSection>
  );
}
