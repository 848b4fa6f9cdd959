// What floats over the map: zoom buttons, the data's credit, and a word where there are no streets.
import { t } from '@vanward/shared';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { CSSProperties, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton } from '../../../components/ui';
import { useWide } from '../../../hooks/useWide';
import {
  radius,
  shadows,
  space,
  TARGET,
  TIGHT_GROWTH,
} from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import type { MapInsets } from '../../types';

interface MapControlsProps {
  insets?: MapInsets;
  /** Shown along the top. */
  note?: string;
  /** Tells how far down the note reaches. */
  onNoteLayout: (bottom: number) => void;
  onZoom: (steps: number) => void;
  children?: ReactNode;
}

const SOURCE = 'OpenStreetMap';

export default function MapControls({
  insets,
  note,
  onNoteLayout,
  onZoom,
  children,
}: MapControlsProps) {
  const { colours } = useTheme();
  const wide = useWide();
  const surface = { backgroundColor: colours.card };
  const credit = t('© {source} contributors', { source: SOURCE });
  const [beforeSource, afterSource] = credit.split(SOURCE);
  return (
    <View style={[StyleSheet.absoluteFill, styles.clearArea, insets]}>
      {!!note && (
        <AppText
          variant="detail"
          tone="neutral"
          centred
          maxFontSizeMultiplier={TIGHT_GROWTH}
          onLayout={({ nativeEvent: { layout } }) =>
            onNoteLayout(layout.y + layout.height)
          }
          style={[styles.note, surface]}
        >
          {note}
        </AppText>
      )}
      {children}
      {wide && (
        <View style={[styles.zoom, surface]}>
          <IconButton
            icon={Plus}
            label={t('Zoom in')}
            onPress={() => onZoom(1)}
          />
          <IconButton
            icon={Minus}
            label={t('Zoom out')}
            onPress={() => onZoom(-1)}
          />
        </View>
      )}
      <AppText
        variant="caption"
        weight={400}
        allowFontScaling={false}
        tone="neutral"
        style={[styles.credit, surface]}
      >
        {beforeSource}
        <a
          href="https://www.openstreetmap.org/copyright"
          target="_blank"
          rel="noreferrer"
          style={LINK}
        >
          {SOURCE}
        </a>
        {afterSource}
      </AppText>
    </View>
  );
}

// An inline link's padding enlarges its target, and not the credit around it.
const LINK: CSSProperties = {
  paddingTop: TARGET - space.l,
  paddingBottom: space.xs,
  color: 'inherit',
  textDecoration: 'none',
};

const styles = StyleSheet.create({
  clearArea: {
    alignItems: 'center',
    gap: space.s,
    padding: space.m,
    pointerEvents: 'box-none',
  },
  note: {
    ...shadows.floating,
    paddingVertical: space.s,
    paddingHorizontal: space.m,
    borderRadius: radius.control,
  },
  zoom: {
    ...shadows.floating,
    position: 'absolute',
    right: space.m,
    bottom: space.xxl,
    borderRadius: radius.control,
  },
  credit: {
    position: 'absolute',
    right: space.m,
    bottom: space.xs,
    paddingHorizontal: space.s,
    borderRadius: radius.round,
  },
});
