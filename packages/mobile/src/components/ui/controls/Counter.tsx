// A count that is stepped by thumb, or typed when it is far off.
import { t } from '@vanward/shared';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useScaledType } from '../../../theme/textScale';
import {
  font,
  radius,
  TARGET,
  TIGHT_GROWTH,
  typography,
} from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import IconButton from './IconButton';

interface CounterProps {
  /** What is counted. */
  name: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max: number;
}

const DIGIT_WIDTH = 15;

export default function Counter({
  name,
  value,
  onChange,
  min = 0,
  max,
}: CounterProps) {
  const { colours } = useTheme();
  const scaled = useScaledType(typography.input, TIGHT_GROWTH);
  const [emptied, setEmptied] = useState(false);
  const width = Math.max(TARGET, String(value).length * DIGIT_WIDTH);

  function set(count: number, empty = false) {
    setEmptied(empty);
    onChange(Math.min(max, Math.max(min, count)));
  }
  return (
    <View style={[styles.counter, { backgroundColor: colours.inset }]}>
      <IconButton
        variant="secondary"
        icon={Minus}
        label={t('One fewer: {name}', { name })}
        disabled={value <= min}
        onPress={() => set(value - 1)}
      />
      <TextInput
        aria-label={t('How many: {name}', { name })}
        inputMode="numeric"
        selectTextOnFocus
        maxFontSizeMultiplier={TIGHT_GROWTH}
        value={emptied ? '' : String(value)}
        onChangeText={text => set(Number(text.replace(/\D/g, '')), text === '')}
        onBlur={() => setEmptied(false)}
        style={[styles.count, scaled, { width, color: colours.text }]}
      />
      <IconButton
        variant="secondary"
        icon={Plus}
        label={t('One more: {name}', { name })}
        disabled={value >= max}
        onPress={() => set(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { flexDirection: 'row', borderRadius: radius.control },
  count: {
    ...typography.input,
    ...font(600),
    height: TARGET,
    padding: 0,
    textAlign: 'center',
  },
});
