// The next stop, outlined, with its step right there.
import { isActive, stateLabels, t, type Arrival } from '@vanward/shared';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon, AppText, PressArea } from '../../../../components/ui';
import { clientBesideTitle } from '../../../../helpers/words/clientBesideTitle';
import { typeLabels } from '../../../../helpers/words/taskTypes';
import { STATE_TONES } from '../../../../theme/stateTones';
import { radius, space, TIGHT_GROWTH } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import { notesOf } from '../../parts/notesOf';
import TaskFacts from '../../parts/TaskFacts';
import NextCard from './NextCard';
import StopNumber from './StopNumber';
import type { Stop } from '../../parts/useMyDay';

interface NextStopCardProps {
  stop: Stop;
  arrival?: Arrival;
  onOpen: (taskId: string) => void;
  children: ReactNode;
}

export default function NextStopCard({
  stop,
  arrival,
  onOpen,
  children,
}: NextStopCardProps) {
  const { task } = stop;
  const clientName = clientBesideTitle(task);
  const { colours } = useTheme();
  const active = isActive(task.state);

  return (
    <NextCard>
      <PressArea
        fill="transparent"
        onPress={() => onOpen(task.id)}
        style={styles.summary}
      >
        <View style={styles.heading}>
          <StopNumber stop={stop} />
          <View style={styles.titles}>
            <AppText variant="title" numberOfLines={2}>
              {task.title}
            </AppText>
            <AppText variant="label" maxFontSizeMultiplier={TIGHT_GROWTH}>
              <AppText
                variant="label"
                weight={600}
                maxFontSizeMultiplier={TIGHT_GROWTH}
                tone={active ? STATE_TONES[task.state] : 'info'}
              >
                {active
                  ? stateLabels()[task.state]
                  : t('Next', { context: 'stop' })}
              </AppText>
              {` · ${typeLabels()[task.type]}`}
            </AppText>
          </View>
          <AppIcon icon={ChevronRight} size={18} colour={colours.icon} />
        </View>
        <View>
          <AppText variant="lead" weight={400} numberOfLines={2}>
            {task.address}
          </AppText>
          {!!clientName && (
            <AppText tone="neutral" numberOfLines={2}>
              {clientName}
            </AppText>
          )}
        </View>
        <TaskFacts task={task} arrival={arrival} />
        {!!notesOf(task) && (
          <AppText tone="neutral" numberOfLines={2}>
            {notesOf(task)}
          </AppText>
        )}
      </PressArea>
      {children}
    </NextCard>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.s - 2, borderRadius: radius.small },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  titles: { flex: 1 },
});
