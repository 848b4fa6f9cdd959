// What to know about a stop at a glance: its window, whether it is late, and what it needs.
import {
  clockTimeIn,
  countOf,
  formatDate,
  formatDue,
  formatLoad,
  formatMoney,
  isOpen,
  secondsPastDue,
  toMillis,
  totalQuantity,
  type Arrival,
  type Task,
} from '@vanward/shared';
import Banknote from 'lucide-react-native/icons/banknote';
import Boxes from 'lucide-react-native/icons/boxes';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Link from 'lucide-react-native/icons/link';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Package from 'lucide-react-native/icons/package';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Zap from 'lucide-react-native/icons/zap';
import { StyleSheet, View } from 'react-native';
import { AppIcon, AppText, type IconShape } from '../../../components/ui';
import { listRequirements } from '../../../helpers/words/requirements';
import { useOrganisation } from '../../../hooks/useMembership';
import { useNow, useToday } from '../../../hooks/useNow';
import { useAppSelector } from '../../../store/hooks';
import { selectDocuments } from '../../../store/live/liveSelectors';
import type { Tone } from '../../../theme/themes';
import { space } from '../../../theme/tokens';
import { usePairNote } from './usePairNote';

interface TaskFactsProps {
  task: Task;
  arrival?: Arrival;
}

interface Fact {
  icon: IconShape;
  label: string;
  tone?: Tone;
}

export default function TaskFacts({ task, arrival }: TaskFactsProps) {
  const now = useNow();
  const today = useToday();
  const { timezone, currency, checklists, ...units } = useOrganisation();
  const pairNote = usePairNote(task);
  const goods = formatLoad(task, units);
  const window = formatDue(task, timezone) ?? 'Any time';
  const documentCount = useAppSelector(selectDocuments).filter(
    ({ taskId }) => taskId === task.id
  ).length;
  const onTheWay = task.state === 'assigned' || task.state === 'en_route';
  const late = onTheWay && secondsPastDue(task, now) > 0;

  const facts: Fact[] = [
    late
      ? { icon: Clock, label: `${window}, late`, tone: 'trouble' }
      : { icon: Clock, label: window },
  ];
  if (task.date !== today)
    facts.unshift({
      icon: CalendarDays,
      label: formatDate(task.date),
      tone: 'progress',
    });
  if (arrival) {
    const expected = `Expected ${clockTimeIn(arrival.atMs, timezone)}`;
    facts.push(
      arrival.lateS > 0 && !late
        ? { icon: Flag, label: `${expected}, late`, tone: 'trouble' }
        : { icon: Flag, label: expected }
    );
  }
  if (task.priority === 'urgent' && isOpen(task.state))
    facts.unshift({ icon: Zap, label: 'Urgent', tone: 'trouble' });
  if (task.readyAt && toMillis(task.readyAt) > now && isOpen(task.state))
    facts.push({
      icon: Hourglass,
      label: `Goods ready from ${clockTimeIn(task.readyAt, timezone)}`,
    });
  if (goods) facts.push({ icon: Package, label: `Load ${goods}` });
  if (task.items.length > 0)
    facts.push({
      icon: Boxes,
      label: countOf(totalQuantity(task.items), 'item'),
    });
  if (task.amountDue && isOpen(task.state))
    facts.push({
      icon: Banknote,
      label: `Collect ${formatMoney(task.amountDue, currency)}`,
    });
  if (isOpen(task.state)) facts.push(...listRequirements(task, checklists));
  if (documentCount > 0)
    facts.push({ icon: Paperclip, label: countOf(documentCount, 'file') });
  if (task.clientNote && isOpen(task.state))
    facts.push({
      icon: MessageSquareText,
      label: 'Note from the client',
      tone: 'progress',
    });
  if (pairNote) facts.push({ icon: Link, ...pairNote });

  return (
    <View style={styles.facts}>
      {facts.map(({ icon, label, tone }) => (
        <View key={label} style={styles.fact}>
          <AppIcon icon={icon} tone={tone} size={16} />
          <AppText variant="row" tone={tone} style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.l,
    rowGap: space.xs,
  },
  label: { flexShrink: 1 },
  fact: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + 2,
  },
});
