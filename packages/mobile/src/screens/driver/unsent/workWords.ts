// How an entry of the outbox is named to the driver.
import {
  dateIn,
  formatDateTime,
  formatTime,
  labelled,
  stepLabels,
  t,
  type Instant,
} from '@vanward/shared';
import Camera from 'lucide-react-native/icons/camera';
import Flag from 'lucide-react-native/icons/flag';
import ImageOff from 'lucide-react-native/icons/image-off';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Power from 'lucide-react-native/icons/power';
import Signature from 'lucide-react-native/icons/signature';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { WorkEntry } from '../../../store/outbox/entries';

const ICONS = {
  step: Flag,
  signature: Signature,
  photo: Camera,
  'photo-removal': ImageOff,
  shift: Power,
  reload: Warehouse,
  'van-load': PackageCheck,
};

function titleOf(entry: WorkEntry) {
  if (entry.kind === 'shift')
    return entry.onShift ? t('Start of shift') : t('End of shift');
  if (entry.kind === 'reload') return t('Reload');
  if (entry.kind === 'van-load') return t('What is in the van');
  if (entry.kind === 'step')
    return labelled(stepLabels()[entry.action.type], entry.taskTitle);
  if (entry.kind === 'photo-removal')
    return t('Photo removed: {task}', { task: entry.taskTitle });
  return entry.kind === 'photo'
    ? t('Photo: {task}', { task: entry.taskTitle })
    : t('Signature: {task}', { task: entry.taskTitle });
}

/** The time alone for today, and with its date for any other day. */
export const formatMoment = (at: Instant, today: string, zone: string) =>
  (dateIn(at, zone) === today ? formatTime : formatDateTime)(at, zone);

export const workWords = (entry: WorkEntry, today: string, zone: string) => ({
  icon: ICONS[entry.kind],
  title: titleOf(entry),
  time: formatMoment(entry.at, today, zone),
});
