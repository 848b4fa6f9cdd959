// A month beside the control that opened it, which closes once a day is picked.
import { t } from '@vanward/shared';
import type { ComponentProps } from 'react';
import type { LayoutRectangle } from 'react-native';
import MonthGrid from './MonthGrid';
import PickerSurface from './PickerSurface';

interface MonthPickerProps extends ComponentProps<typeof MonthGrid> {
  anchor: LayoutRectangle;
  onClose: () => void;
}

export default function MonthPicker({
  anchor,
  onChange,
  onClose,
  ...grid
}: MonthPickerProps) {
  const handlePick = (date: string) => {
    onClose();
    onChange(date);
  };
  return (
    <PickerSurface label={t('Choose a date')} anchor={anchor} onClose={onClose}>
      <MonthGrid {...grid} onChange={handlePick} />
    </PickerSurface>
  );
}
