// Loads the street map's code only when a screen first shows it.
import { lazy, Suspense, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { space, typography } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import type { MapViewProps } from '../../types';

const BrowserMap = lazy<ComponentType<MapViewProps>>(() =>
  import('../map/BrowserMap').catch(() => ({ default: MissingMap }))
);

export default function LazyMap(props: MapViewProps) {
  return (
    <Suspense fallback={<MapGround style={props.style} />}>
      <BrowserMap {...props} />
    </Suspense>
  );
}

interface MapGroundProps extends Pick<MapViewProps, 'style'> {
  children?: ReactNode;
}

function MapGround({ style, children }: MapGroundProps) {
  const { colours } = useTheme();
  return (
    <View style={[styles.ground, { backgroundColor: colours.inset }, style]}>
      {children}
    </View>
  );
}

function MissingMap({ style, insets }: MapViewProps) {
  const { colours } = useTheme();
  return (
    <MapGround style={[style, { paddingBottom: insets?.bottom }]}>
      <Text style={[styles.message, { color: colours.secondaryText }]}>
        The map could not be loaded. Reload the page once you are online.
      </Text>
    </MapGround>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, justifyContent: 'center' },
  message: { ...typography.input, padding: space.xl, textAlign: 'center' },
});
