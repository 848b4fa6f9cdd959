// The street map in the browser.
import { View } from 'react-native';
import type { MapViewProps } from '../../types';

export default function BrowserMap({
  accessibilityLabel,
  style,
}: MapViewProps) {
  return (
    <View
      role="region"
      aria-label={accessibilityLabel}
      style={[{ flex: 1 }, style]}
    />
  );
}
