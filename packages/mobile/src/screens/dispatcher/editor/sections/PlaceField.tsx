// The task's address, with a word on how far its pin can be trusted.
import { t } from '@vanward/shared';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import AddressField from '../../../../components/address/AddressField';
import NearestAddress from '../../../../components/address/NearestAddress';
import PinMemory from '../../../../components/address/PinMemory';
import { Banner } from '../../../../components/ui';
import {
  fieldLabels,
  PLACE_NAMES,
  type Half,
  type TaskControl,
} from '../form/taskForm';

interface PlaceFieldProps {
  control: TaskControl;
  /** Which end of a job with two. */
  half?: Half;
  /** The map, where it has no pane of its own. */
  children?: ReactNode;
}

const halfLabels = () => ({
  pickup: t('Pickup address'),
  drop: t('Drop address'),
});

export default function PlaceField({
  control,
  half,
  children,
}: PlaceFieldProps) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: PLACE_NAMES[half ?? 'drop'] });
  const source = value.pin?.source;
  return (
    <>
      <AddressField
        ref={ref}
        label={half ? halfLabels()[half] : fieldLabels().place}
        value={value}
        hint={
          source === 'manual' ? t('The pin was placed by hand.') : undefined
        }
        fallback={t('Place the pin on the map, or paste coordinates.')}
        error={fieldState.error?.message}
        onChange={onChange}
      />
      {children}
      {source === 'street' && (
        <Banner
          tone="progress"
          message={t('The pin is approximate')}
          detail={t('Only the street was found. Drag the pin to the door.')}
        />
      )}
      {fieldState.isDirty && (
        <NearestAddress value={value} onChange={onChange} />
      )}
      <PinMemory value={value} />
    </>
  );
}
