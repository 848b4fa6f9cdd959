// A button that asks which driver to go to, for a fleet too large to page through.
import type { Member } from '@vanward/shared';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { driverOptions } from '../../../../components/tasks/driverOptions';
import { FormSheet, IconButton, OptionList } from '../../../../components/ui';

export interface DriverFinderProps {
  drivers: Member[];
  onFind: (driverId: string | null) => void;
}

const LABEL = 'Go to a driver';

export default function DriverFinder({
  drivers,
  onFind,
  style,
}: DriverFinderProps & { style: StyleProp<ViewStyle> }) {
  const [asking, setAsking] = useState(false);
  const handleChange = (driverId: string | null) => {
    setAsking(false);
    onFind(driverId);
  };
  return (
    <>
      <IconButton
        variant="secondary"
        icon={Search}
        label={LABEL}
        onPress={() => setAsking(true)}
        style={style}
      />
      {asking && (
        <FormSheet bare title={LABEL} onClose={() => setAsking(false)}>
          <OptionList
            label="Drivers"
            options={driverOptions(drivers).filter(({ value }) => value)}
            value={null}
            onChange={handleChange}
          />
        </FormSheet>
      )}
    </>
  );
}
