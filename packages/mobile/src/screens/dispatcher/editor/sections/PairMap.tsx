// One map for both ends of a job. The pin that can be moved is that of the address last typed in.
import { t } from '@vanward/shared';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { PillGroup, type Option } from '../../../../components/ui';
import { driverColour } from '../../../../theme/driverColours';
import { radius, shadows, space } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import { PLACE_NAMES, type Half, type TaskControl } from '../form/taskForm';
import PlaceMap from './PlaceMap';

interface PairMapProps {
  control: TaskControl;
}

const pinOptions = (): Option<Half>[] => [
  { value: 'pickup', label: t('Pickup pin') },
  { value: 'drop', label: t('Drop pin') },
];

export default function PairMap({ control }: PairMapProps) {
  const { colours } = useTheme();
  const [pickup, drop] = useWatch({
    control,
    name: [PLACE_NAMES.pickup, PLACE_NAMES.drop],
  });
  const texts = { pickup: pickup.text, drop: drop.text };
  const [last, setLast] = useState({ ...texts, half: 'pickup' as Half });
  const choose = (half: Half) => setLast({ ...texts, half });
  if (texts.pickup !== last.pickup) choose('pickup');
  else if (texts.drop !== last.drop) choose('drop');

  const { half } = last;
  const { pin, text } = half === 'pickup' ? drop : pickup;
  const other = useMemo(
    () =>
      pin && {
        ...pin,
        id: 'other',
        label: '',
        title: text,
        colour: driverColour(),
      },
    [pin, text]
  );
  return (
    <PlaceMap control={control} half={half} other={other}>
      <View style={[styles.choice, { backgroundColor: colours.card }]}>
        <PillGroup
          label={t('Pin to move')}
          options={pinOptions()}
          value={half}
          onChange={choose}
        />
      </View>
    </PlaceMap>
  );
}

const styles = StyleSheet.create({
  choice: {
    ...shadows.floating,
    position: 'absolute',
    top: space.l,
    alignSelf: 'center',
    paddingHorizontal: 6,
    borderRadius: radius.sheet,
  },
});
