// A rating as a row of stars, to read or to choose.
import { MOST_STARS, t } from '@vanward/shared';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { PressArea } from '../ui';

interface StarRowProps {
  stars: number;
  onChange?: (stars: number) => void;
}

const CHOICES = Array.from({ length: MOST_STARS }, (_, index) => index + 1);

const describe = (stars: number) =>
  t('{stars} of {most} stars', { stars, most: MOST_STARS });

export default function StarRow({ stars, onChange }: StarRowProps) {
  const { colours } = useTheme();
  const draw = (choice: number, size: number) => (
    <Star
      key={choice}
      aria-hidden
      size={size}
      strokeWidth={1.5}
      color={choice > stars ? colours.icon : colours.star}
      fill={choice > stars ? 'none' : colours.star}
    />
  );
  if (!onChange)
    return (
      <View
        accessible
        role="img"
        aria-label={describe(stars)}
        style={styles.row}
      >
        {CHOICES.map(choice => draw(choice, 20))}
      </View>
    );
  return (
    <View role="radiogroup" aria-label={t('Your rating')} style={styles.row}>
      {CHOICES.map(choice => (
        <PressArea
          key={choice}
          role="radio"
          aria-label={describe(choice)}
          aria-checked={choice === stars}
          onPress={() => onChange(choice)}
          style={styles.choice}
        >
          {draw(choice, 32)}
        </PressArea>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  choice: { padding: space.s, borderRadius: radius.control },
});
