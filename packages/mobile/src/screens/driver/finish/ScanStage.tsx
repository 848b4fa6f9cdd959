// The scanner above a stop's parcels, each ticked as it is scanned.
import {
  describeItem,
  labelCodeOf,
  parcelsToScan,
  scannedParcels,
  t,
} from '@vanward/shared';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { AppIcon, Card, ListRow } from '../../../components/ui';
import type { DraftProps } from '../../../helpers/outcomeDraft';
import { useAppDispatch } from '../../../store/hooks';
import { scanAtDoor } from '../scanning/scanAtDoor';
import ScanPanel from '../scanning/ScanPanel';

export default function ScanStage({ task, draft }: DraftProps) {
  const dispatch = useAppDispatch();
  const scannedIds = scannedParcels(task, draft.scans).map(({ id }) => id);
  return (
    <>
      {draft.skipped.scan === undefined && (
        <ScanPanel onScan={code => dispatch(scanAtDoor(task, code))} />
      )}
      <Card rows>
        {parcelsToScan({ ...task, scanRequired: true }).map(parcel => {
          const scanned = scannedIds.includes(parcel.id);
          return (
            <ListRow
              key={parcel.id}
              leading={
                scanned ? (
                  <AppIcon icon={CircleCheck} tone="success" />
                ) : (
                  <AppIcon icon={CircleDashed} />
                )
              }
              title={describeItem(parcel)}
              detail={scanned ? t('Scanned') : labelCodeOf(task, parcel)}
              detailTone={scanned ? 'success' : 'neutral'}
            />
          );
        })}
      </Card>
    </>
  );
}
