// Where a picker opens: beside its control on a desk, and in a sheet on a phone.
import type { ReactNode } from 'react';
import type { LayoutRectangle } from 'react-native';
import { useWide } from '../../../hooks/useWide';
import FormSheet from '../overlays/FormSheet';
import Popover from '../overlays/Popover';

interface PickerSurfaceProps {
  label: string;
  anchor: LayoutRectangle;
  onClose: () => void;
  children: ReactNode;
}

const WIDTH = 328;

export default function PickerSurface({
  label,
  anchor,
  ...rest
}: PickerSurfaceProps) {
  return useWide() ? (
    <Popover label={label} anchor={anchor} width={WIDTH} {...rest} />
  ) : (
    <FormSheet bare title={label} {...rest} />
  );
}
