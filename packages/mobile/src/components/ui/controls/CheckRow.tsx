// Something to tick. The whole row is the box.
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../theme/useTheme';
import AppIcon from '../content/AppIcon';
import ListRow from '../lists/ListRow';

interface CheckRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'ref' | 'detail' | 'leading' | 'aside' | 'flush' | 'style'
> {
  label: string;
  value: boolean | 'mixed';
  onChange: (value: boolean) => void;
}

export default function CheckRow({
  label,
  value,
  onChange,
  ...rest
}: CheckRowProps) {
  const { colours } = useTheme();
  const look = value
    ? { backgroundColor: colours.primary, borderColor: colours.primary }
    : { backgroundColor: colours.field, borderColor: colours.outline };
  return (
    <ListRow
      {...rest}
      role="checkbox"
      aria-checked={value}
      title={label}
      onPress={() => onChange(value !== true)}
      trailing={
        <View style={[styles.box, look]}>
          {value && (
            <AppIcon
              icon={value === 'mixed' ? Minus : Check}
              size={16}
              colour={colours.onPrimary}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderWidth: 1.5,
    borderRadius: 6,
  },
});
