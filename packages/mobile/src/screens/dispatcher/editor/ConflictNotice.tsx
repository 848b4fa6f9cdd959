// What someone else changed while the editor was open, and which of it saving would replace.
import { MESSAGES, stateLabels, t, type TaskState } from '@vanward/shared';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText, Banner, Button, Card } from '../../../components/ui';
import { isEqual } from '../../../helpers/differences';
import { useOrganisation } from '../../../hooks/useMembership';
import { useAppSelector } from '../../../store/hooks';
import { selectMembersById } from '../../../store/live/liveSelectors';
import { space } from '../../../theme/tokens';
import {
  fieldLabels,
  isLabelled,
  type LabelledField,
  type TaskControl,
} from './form/taskForm';
import type { Conflict } from './form/useTaskForm';
import { formatValue } from './form/valueWords';

interface ConflictNoticeProps {
  conflict: Conflict;
  control: TaskControl;
}

const closedNow = (): Partial<Record<TaskState, string>> => ({
  completed: t('The task has been completed.'),
  failed: t('The task has been marked as failed.'),
  cancelled: t('The task has been cancelled.'),
});

const describeState = (state: TaskState) =>
  closedNow()[state] ??
  t('Its state is now “{state}”.', { state: stateLabels()[state] });

function describeChange(value: string, isReplaced: boolean) {
  if (isReplaced) {
    return value
      ? t('Saving replaces theirs: “{value}”', { value })
      : t('They emptied it. Saving puts yours in.');
  }
  return value ? t('Changed to “{value}”', { value }) : t('Now empty');
}

function ChangedField({
  name,
  conflict: { theirs, keepTheirs },
  control,
}: ConflictNoticeProps & { name: LabelledField }) {
  const organisation = useOrganisation();
  const members = useAppSelector(selectMembersById);
  const isReplaced = !isEqual(useWatch({ control, name }), theirs[name]);
  const label = fieldLabels()[name];
  return (
    <View
      role="group"
      aria-label={t('Change to {field}', {
        field: label,
        context: 'noun: what was changed in this field',
      })}
      style={styles.row}
    >
      <View style={styles.words}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="detail" tone={isReplaced ? 'progress' : 'neutral'}>
          {describeChange(
            formatValue(name, theirs[name], { members, organisation }),
            isReplaced
          )}
        </AppText>
      </View>
      {isReplaced && (
        <Button
          variant="plain"
          label={t('Keep theirs')}
          onPress={() => keepTheirs(name)}
        />
      )}
    </View>
  );
}

export default function ConflictNotice(props: ConflictNoticeProps) {
  const { newState, changed, dropped } = props.conflict;
  const names = changed.filter(isLabelled);
  const sentences = [
    newState && describeState(newState),
    dropped.length > 0
      ? t(
          'It keeps its driver and date. The rest of what you typed is still here.'
        )
      : t('What you typed is still here.'),
  ];
  return (
    <>
      <Banner
        pinned
        tone="progress"
        message={MESSAGES.taskChanged()}
        detail={sentences.filter(Boolean).join(' ')}
      />
      {names.length > 0 && (
        <Card rows>
          {names.map(name => (
            <ChangedField key={name} name={name} {...props} />
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start' },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 180,
    paddingVertical: space.s,
    paddingHorizontal: space.m,
  },
});
