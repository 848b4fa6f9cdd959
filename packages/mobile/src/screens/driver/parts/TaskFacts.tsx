// What to know about a stop at a glance: its window, whether it is late, and what it needs.
import {
  formatDate,
  formatDue,
  formatLoad,
  formatMoney,
  formatTime,
  isOpen,
  secondsPastDue,
  t,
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
  const window = formatDue(task, timezone) ?? t('Any time');
  const documentCount = useAppSelector(selectDocuments).filter(
    ({ taskId }) => taskId === task.id
  ).length;
  const onTheWay = task.state === 'assigned' || task.state === 'en_route';
  const late = onTheWay && secondsPastDue(task, now) > 0;

  const facts: Fact[] = [
    late
      ? {
          icon: Clock,
          label: t('{time}, late', { time: window }),
          tone: 'trouble',
        }
      : { icon: Clock, label: window },
  ];
  if (task.date !== today)
    facts.unshift({
      icon: CalendarDays,
      label: formatDate(task.date),
      tone: 'progress',
    });
  if (arrival) {
    const time = formatTime(arrival.atMs, timezone);
    facts.push(
      arrival.lateS > 0 && !late
        ? {
            icon: Flag,
            label: t('Expected {time}, late', { time }),
            tone: 'trouble',
          }
        : { icon: Flag, label: t('Expected {time}', { time }) }
    );
  }
  if (task.priority === 'urgent' && isOpen(task.state))
    facts.unshift({ icon: Zap, label: t('Urgent'), tone: 'trouble' });
  if (task.readyAt && toMillis(task.readyAt) > now && isOpen(task.state))
    facts.push({
      icon: Hourglass,
      label: t('Goods ready from {time}', {
        time: formatTime(task.readyAt, timezone),
      }),
    });
  if (goods)
    facts.push({
      icon: Package,
      label: t('Load {amount}', { amount: goods, context: 'noun' }),
    });
  if (task.items.length > 0)
    facts.push({
      icon: Boxes,
      label: t('{count, plural, one {# item} other {# items}}', {
        count: totalQuantity(task.items),
      }),
    });
  if (task.amountDue && isOpen(task.state))
    facts.push({
      icon: Banknote,
      label: t('Collect {amount}', {
        amount: formatMoney(task.amountDue, currency),
      }),
    });
  if (isOpen(task.state)) facts.push(...listRequirements(task, checklists));
  if (documentCount > 0)
    facts.push({
      icon: Paperclip,
      label: t('{count, plural, one {# file} other {# files}}', {
        count: documentCount,
      }),
    });
  if (task.clientNote && isOpen(task.state))
    facts.push({
      icon: MessageSquareText,
      label: t('Note from the client'),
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
