// Sets one kind of vehicle's pace by hand.
import { paceSchema, t, type Vehicle } from '@vanward/shared';
import { z } from 'zod';
import {
  NumberField,
  SaveSheet,
  useZodForm,
} from '../../../../components/forms';
import { useOrganisation } from '../../../../hooks/useMembership';
import { vehicleLooks } from '../../team/profile/profileWords';
import { useLearningUpdate } from './useLearningUpdate';

interface PaceSheetProps {
  vehicle: Vehicle;
  onClose: () => void;
}

const schema = z.object({ pace: paceSchema.nullable() });

export default function PaceSheet({ vehicle, onClose }: PaceSheetProps) {
  const { paces } = useOrganisation();
  const update = useLearningUpdate();
  const { control, ...saving } = useZodForm(
    schema,
    { pace: paces[vehicle] ?? null },
    ({ pace }) =>
      update({ paces: { ...paces, [vehicle]: pace ?? undefined } }).then(
        onClose
      )
  );
  return (
    <SaveSheet
      title={t('Pace')}
      subtitle={vehicleLooks()[vehicle].label}
      saving={saving}
      onClose={onClose}
    >
      <NumberField
        control={control}
        name="pace"
        label={t('A drive takes')}
        unit={t('× the map’s time')}
        placeholder="1"
        inputMode="decimal"
        hint={t(
          'With {pace, number}, ten minutes on the map become thirteen. It holds until a pace is learnt, and whenever learning is off.',
          { pace: 1.3 }
        )}
        autoFocus
      />
    </SaveSheet>
  );
}
