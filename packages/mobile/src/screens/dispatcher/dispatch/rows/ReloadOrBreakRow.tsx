// A reload or the break among a route's stops. A reload that is still to come can be removed.
import { t, type ReloadOrBreak } from '@vanward/shared';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { reloadOrBreakWords } from '../../../../helpers/words/reloadWords';
import { useTaskActions } from '../../../../components/tasks/taskActions';
import { useBoardChanges } from '../../../../components/tasks/useBoardChanges';
import { AppText, IconButton, IconTile } from '../../../../components/ui';
import { useOrganisation } from '../../../../hooks/useMembership';
import { withoutReload } from '../../../../store/board/reloads';
import { space, TARGET } from '../../../../theme/tokens';
import type { Group } from '../day/buildDay';

interface ReloadOrBreakRowProps {
  step: ReloadOrBreak;
  group: Group;
}

export default function ReloadOrBreakRow({
  step,
  group,
}: ReloadOrBreakRowProps) {
  const driver = group.driver!;
  const { boardNow, change } = useBoardChanges();
  const { offline } = useTaskActions();
  const { icon, title, detail, time } = reloadOrBreakWords(
    step,
    driver,
    useOrganisation()
  );
  const isToCome = step.kind === 'reload' && !step.doneAt;

  function handleRemove(number: number) {
    const day = { driverId: driver.id, date: group.tasks[0]!.date };
    return change(
      { orders: [withoutReload(boardNow(), day, number)] },
      t('Removed a reload from {driver}’s route', { driver: driver.name })
    );
  }
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone={isToCome ? 'info' : 'neutral'} size={28} />
      <View style={styles.words}>
        <AppText
          variant="row"
          tone={isToCome ? undefined : 'neutral'}
          numberOfLines={1}
        >
          {title}
        </AppText>
        <AppText variant="detail" tone="neutral" numberOfLines={1}>
          {detail}
        </AppText>
      </View>
      <AppText variant="row" tone="neutral" tabular>
        {time}
      </AppText>
      <View style={styles.end}>
        {isToCome && (
          <IconButton
            icon={X}
            label={t('Remove the reload')}
            disabled={offline}
            onPress={() => handleRemove(step.number)}
          />
        )}
      </View>
    </View>
  );
}

// Lined up with a task's number, words, time and menu.
const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingLeft: 18 },
  words: { flex: 1, paddingLeft: 14, paddingRight: space.s },
  end: { width: TARGET, marginHorizontal: space.xs },
});
