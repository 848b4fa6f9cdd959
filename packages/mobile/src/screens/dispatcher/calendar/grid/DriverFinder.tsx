// A button that asks which driver to go to, for a fleet too large to page through.
import { t, type Member } from '@vanward/shared';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { driverOptions } from '../../../../components/tasks/driverOptions';
import { FormSheet, IconButton, OptionList } from '../../../../components/ui';

export interface DriverFinderProps {
  drivers: Member[];
  onFind: (driverId: string | null) => void;
}

export default function DriverFinder({
  drivers,
  onFind,
  style,
}: DriverFinderProps & { style: StyleProp<ViewStyle> }) {
  const [asking, setAsking] = useState(false);
  const label = t('Go to a driver');
  const handleChange = (driverId: string | null) => {
    setAsking(false);
    onFind(driverId);
  };
  return (
    <>
      <IconButton
        variant="secondary"
        icon={Search}
        label={label}
        onPress={() => setAsking(true)}
        style={style}
      />
      {asking && (
        <FormSheet bare title={label} onClose={() => setAsking(false)}>
          <OptionList
            label={t('Drivers')}
            options={driverOptions(drivers).filter(({ value }) => value)}
            value={null}
            onChange={handleChange}
          />
        </FormSheet>
      )}
    </>
  );
}
