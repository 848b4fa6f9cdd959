// Vanward's mark: a road that dips into a V and leaves as an arrow.
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { PRODUCT_NAME } from '../../../helpers/words/productName';
import { useTheme } from '../../../theme/useTheme';

interface BrandMarkProps {
  size?: number;
}

export default function BrandMark({ size = 40 }: BrandMarkProps) {
  const { colours } = useTheme();
  return (
    <View accessible role="img" aria-label={PRODUCT_NAME}>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={15} fill={colours.primary} />
        <Path
          d="M13 23 27 47 48 17M36.5 17.5 48.5 16 51 28"
          fill="none"
          stroke={colours.onPrimary}
          strokeWidth={6.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
