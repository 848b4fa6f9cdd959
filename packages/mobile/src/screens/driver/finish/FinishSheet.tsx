// The one sheet that leads through whatever a stop needs, with each move under the thumb.
import { useIsFocused } from '@react-navigation/native';
import { MAX_PHOTOS, t, type Task } from '@vanward/shared';
import Camera from 'lucide-react-native/icons/camera';
import { StyleSheet, View } from 'react-native';
import NoteField from '../../../components/door/NoteField';
import { FormSheet, TabStrip } from '../../../components/ui';
import { DOUBLE_TAP_MS } from '../../../components/ui/overlays/useDoubleTapGuard';
import { useDevice } from '../../../device/DeviceProvider';
import { useSettled } from '../../../hooks/useSettled';
import { space } from '../../../theme/tokens';
import InHandBanner from '../inHand/InHandBanner';
import { useAddPhotos } from '../inHand/useAddPhotos';
import { useTaskInHand } from '../inHand/useTaskInHand';
import SkipFields from './SkipFields';
import StageContent from './StageContent';
import { stageLabels } from './stages';
import { useFinishing } from './useFinishing';

interface FinishSheetProps {
  task: Task;
  inFull: boolean;
  onClose: () => void;
}

const refusals = () => ({
  scan: t('Scan every item, or say why you cannot.'),
  checklist: t('Answer what is required, or say why you cannot.'),
  photo: t('Say why there is no photo.'),
});

export default function FinishSheet({
  task,
  inFull,
  onClose,
}: FinishSheetProps) {
  const { pickers } = useDevice();
  useTaskInHand(task.id);
  const addPhotos = useAddPhotos(task, MAX_PHOTOS);
  const finishing = useFinishing(task, inFull);
  const { form, tabs, stage, unmet, refused, label, busy, advance } = finishing;
  const { skipped } = form.draft;
  // A double tap must not confirm the next stage unseen.
  const settling = useSettled(stage, DOUBLE_TAP_MS) !== stage;
  // The signature pad is a screen of its own, and the sheet waits behind it.
  if (!useIsFocused()) return null;

  const wantsPhoto = unmet === 'photo' && skipped.photo === undefined;
  const action = wantsPhoto
    ? {
        label: t('Take photo'),
        icon: Camera,
        onPress: () => addPhotos(pickers.camera()),
      }
    : { label, busy, onPress: advance };

  return (
    <FormSheet
      title={task.title}
      subtitle={task.address}
      action={{ ...action, disabled: settling }}
      failure={refused && unmet ? refusals()[unmet] : finishing.failure}
      notice={<InHandBanner taskId={task.id} />}
      onClose={onClose}
    >
      {tabs.length > 1 && (
        <TabStrip
          label={t('Stage')}
          options={tabs.map(value => ({ value, label: stageLabels()[value] }))}
          value={stage}
          onChange={finishing.showStage}
        />
      )}
      <StageContent {...finishing} />
      <View style={styles.extras}>
        {unmet && (
          <SkipFields
            kind={unmet}
            reason={skipped[unmet]}
            onChange={reason =>
              form.onChange({ skipped: { ...skipped, [unmet]: reason } })
            }
          />
        )}
        <NoteField {...form} />
      </View>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  extras: { gap: space.xs, marginVertical: -space.s },
});
