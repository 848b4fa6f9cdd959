// One choice among a few, as pills that wrap.
import { StyleSheet, View } from 'react-native';
import { moveFocus } from '../../../helpers/keys/moveFocus';
import { space } from '../../../theme/tokens';
import type { ChoiceProps } from './choices';
import Pill from './Pill';

export default function PillGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const stop = options.find(option => option.value === value) ?? options[0];
  return (
    <View
      role="radiogroup"
      aria-label={label}
      onKeyDownCapture={event => moveFocus(event, '[role=radio]')?.click()}
      style={styles.group}
    >
      {options.map(option => (
        <Pill
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          tabIndex={option === stop ? 0 : -1}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: space.s,
  },
});
