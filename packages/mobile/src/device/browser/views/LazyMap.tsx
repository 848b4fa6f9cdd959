// Loads the street map's code only when a screen first shows it.
import { t } from '@vanward/shared';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { lazyComponent } from '../../../components/layout/lazyComponent';
import { space, typography } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import type { MapViewProps } from '../../types';

export default lazyComponent<MapViewProps>(
  () => import('../map/BrowserMap').catch(() => ({ default: MissingMap })),
  <MapGround />
);

interface MapGroundProps extends Pick<MapViewProps, 'insets'> {
  children?: ReactNode;
}

function MapGround({ insets, children }: MapGroundProps) {
  const { colours } = useTheme();
  return (
    <View
      style={[
        styles.ground,
        { backgroundColor: colours.inset, paddingBottom: insets?.bottom },
      ]}
    >
      {children}
    </View>
  );
}

function MissingMap({ insets }: MapViewProps) {
  const { colours } = useTheme();
  return (
    <MapGround insets={insets}>
      <Text style={[styles.message, { color: colours.secondaryText }]}>
        {t('The map could not be loaded. Reload the page once you are online.')}
      </Text>
    </MapGround>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, justifyContent: 'center' },
  message: { ...typography.input, padding: space.xl, textAlign: 'center' },
});
