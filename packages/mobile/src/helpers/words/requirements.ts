// What a stop requires, in a word each.
import {
  checklistOf,
  t,
  type Checklist,
  type Requirements,
} from '@vanward/shared';
import Camera from 'lucide-react-native/icons/camera';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Signature from 'lucide-react-native/icons/signature';

export function listRequirements(stop: Requirements, checklists: Checklist[]) {
  const checklist = checklistOf(stop, checklists);
  return [
    stop.scanRequired && { icon: ScanBarcode, label: t('Scan') },
    checklist && { icon: ListChecks, label: checklist.name },
    stop.photoRequired && { icon: Camera, label: t('Photo') },
    stop.signatureRequired && { icon: Signature, label: t('Signature') },
  ].filter(requirement => !!requirement);
}

export const describeRequirements = (
  stop: Requirements,
  checklists: Checklist[]
) =>
  listRequirements(stop, checklists)
    .map(({ label }) => label)
    .join(' · ');
