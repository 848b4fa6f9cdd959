// The task's form, beside its pin on a desk and around it on a phone.
import { useNavigation } from '@react-navigation/native';
import {
  formatDate,
  isUnstarted,
  t,
  type Task,
  type TaskDetail,
} from '@vanward/shared';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import Link from 'lucide-react-native/icons/link';
import { useRef, type ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FailureBanner } from '../../../components/forms';
import ButtonRow from '../../../components/layout/ButtonRow';
import ScreenFrame from '../../../components/layout/ScreenFrame';
import {
  describeOtherHalf,
  shortTitle,
} from '../../../components/tasks/taskWords';
import {
  Banner,
  Button,
  SubmitContext,
  useToast,
} from '../../../components/ui';
import { takeFocus } from '../../../helpers/keys/takeFocus';
import { useInUse } from '../../../hooks/useInUse';
import { useOrganisation } from '../../../hooks/useMembership';
import { useWide } from '../../../hooks/useWide';
import type { DispatcherNavigation } from '../../../navigation/dispatcherRoutes';
import { useAppDispatch } from '../../../store/hooks';
import { slotBooked } from '../../../store/preferencesSlice';
import { usePanelWidth } from '../../../theme/textScale';
import { space } from '../../../theme/tokens';
import ConflictNotice from './ConflictNotice';
import AttachSection from './sections/AttachSection';
import ClientNameField from './sections/ClientNameField';
import DetailSections from './sections/DetailSections';
import DoorSection from './sections/DoorSection';
import NeedsSection from './sections/NeedsSection';
import PairMap from './sections/PairMap';
import PickupSection from './sections/PickupSection';
import PlaceField from './sections/PlaceField';
import PlaceMap from './sections/PlaceMap';
import ScheduleSection from './sections/ScheduleSection';
import SkillsNeededField from './sections/SkillsNeededField';
import TypeField from './sections/TypeField';
import { fieldLabels, type Half, type TaskValues } from './form/taskForm';
import { useGuardedExit } from '../../../hooks/useGuardedExit';
import { useTaskForm } from './form/useTaskForm';
import FindSlotSheet from './slots/FindSlotSheet';
import { describeSlot } from './slots/offerWords';

interface TaskEditorProps {
  /** Null for a new task. Like `initial`, it is read only once. */
  task: TaskDetail | null;
  initial: TaskValues;
  /** Above the fields. */
  notice?: ReactNode;
  /** Offers to go on to another task, and gets the one just saved. */
  onAnother?: (saved: Task) => void;
}

export default function TaskEditor({
  task,
  initial,
  notice,
  onAnother,
}: TaskEditorProps) {
  const navigation = useNavigation<DispatcherNavigation>();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const wide = useWide();
  const { timezone } = useOrganisation();
  const width = usePanelWidth(520);
  const {
    form,
    control,
    submit,
    busy,
    dirty,
    failure,
    conflict,
    reviewing,
    documentsUnsent,
    saved,
    isNew,
    documents,
    findSlot,
    slotSearch,
  } = useTaskForm(task, initial, handleSaved);
  const [type, paired] = useWatch({ control, name: ['type', 'pickup.wanted'] });
  // Where drivers have skills, the slots and the driver depend on them.
  const skillsFirst = useInUse('skills');
  const slotsFirst = useInUse('slots') || skillsFirst || type === 'service';
  const liftGuard = useGuardedExit(dirty);
  const afterSaving = useRef<typeof onAnother>(undefined);

  function handleSave(next?: typeof onAnother) {
    if (busy || reviewing) return;
    afterSaving.current = next;
    submit();
  }

  function handleSaved(result: Task, booked: boolean) {
    const { id: taskId, date } = result;
    const show = () =>
      navigation.popTo('Tabs', {
        screen: 'Dispatch',
        params: { date, taskId },
      });
    toast({
      message: t('Saved “{task}”', { task: shortTitle(result) }),
      ...(date !== initial.date && {
        detail: t('For {date}', { date: formatDate(date) }),
        action: { label: t('Show'), onPress: show },
      }),
      ...(booked && {
        message: t('Booked “{task}”', { task: shortTitle(result) }),
        detail: describeSlot(result, timezone),
      }),
      // Booking leaves the form before its client's fields are reached.
      ...(booked &&
        !result.clientPhone &&
        !result.clientEmail && {
          action: {
            label: t('Add contact'),
            onPress: () => navigation.navigate('EditTask', { taskId }),
          },
        }),
    });
    if (booked) dispatch(slotBooked());
    liftGuard();
    if (afterSaving.current && !booked) afterSaving.current(result);
    else navigation.goBack();
  }

  const renderPlace = (half?: Half) => (
    <PlaceField control={control} half={half}>
      {!wide && <PlaceMap control={control} half={half} />}
    </PlaceField>
  );
  const DeskMap = paired ? PairMap : PlaceMap;
  const slotButton = (!saved || isUnstarted(saved)) && (
    <Button
      variant="tinted"
      icon={CalendarSearch}
      label={t('Find a slot')}
      onPress={findSlot}
    />
  );

  const footer = (
    <>
      {conflict && (
        <ScrollView key={saved?.version} style={styles.notice}>
          <View
            ref={takeFocus}
            tabIndex={0}
            dataSet={{ ringless: true }}
            style={styles.noticeContent}
          >
            <ConflictNotice conflict={conflict} control={control} />
          </View>
        </ScrollView>
      )}
      {documentsUnsent && (
        <Banner
          pinned
          tone="progress"
          message={t('The task is saved, but not all of its documents')}
          detail={t('Save again, or remove those marked under Documents.')}
        />
      )}
      <FailureBanner pinned failure={failure} />
      <ButtonRow>
        <Button
          large
          label={t('Save')}
          busy={busy}
          disabled={reviewing}
          onPress={() => handleSave()}
        />
        {onAnother && (
          <Button
            large
            variant="secondary"
            label={t('Save and add another')}
            onPress={() => handleSave(onAnother)}
          />
        )}
      </ButtonRow>
    </>
  );
  return (
    <View style={styles.editor}>
      <View style={wide ? [styles.panel, { width }] : styles.whole}>
        <ScreenFrame
          title={task ? t('Edit task') : t('New task')}
          onBack={navigation.goBack}
          footer={footer}
        >
          {/* A phone's return key only puts its keyboard away. */}
          <SubmitContext value={wide ? () => handleSave() : undefined}>
            <FormProvider {...form}>
              <View style={styles.fields}>
                {notice}
                <ClientNameField
                  name="title"
                  label={fieldLabels().title}
                  autoFocus={wide && !task}
                />
                <TypeField control={control} isNew={isNew} />
                {task?.otherHalf && (
                  <Banner
                    tone="neutral"
                    icon={Link}
                    message={describeOtherHalf(task.otherHalf)}
                    detail={t(
                      'Items, load, weight, skills and urgency change on both. On one day, so does the driver.'
                    )}
                  />
                )}
                {paired && renderPlace('pickup')}
                {renderPlace(paired ? 'drop' : undefined)}
                {skillsFirst && <SkillsNeededField control={control} />}
                <ScheduleSection control={control} saved={saved}>
                  {slotsFirst && slotButton}
                </ScheduleSection>
                {paired && <PickupSection control={control} />}
                <DetailSections control={control} />
                <DoorSection control={control} />
                <NeedsSection
                  control={control}
                  slotButton={!slotsFirst && slotButton}
                />
                <AttachSection documents={documents} saving={busy} />
              </View>
            </FormProvider>
          </SubmitContext>
        </ScreenFrame>
      </View>
      {wide && <DeskMap control={control} />}
      {slotSearch && <FindSlotSheet {...slotSearch} />}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, flexDirection: 'row' },
  panel: { maxWidth: '64%' },
  whole: { flex: 1 },
  // It may quote a colleague's long notes, which must not push Save away.
  notice: { maxHeight: 240 },
  noticeContent: { gap: space.s },
  fields: { gap: space.l },
});
