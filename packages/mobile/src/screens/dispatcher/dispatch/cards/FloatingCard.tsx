// The surface of a card over the map's top left corner, below the map's buttons where both do not fit side by side.
import { ScrollView, StyleSheet, type ViewProps } from 'react-native';
import { Card } from '../../../../components/ui';
import { usePanelWidth, useTextScale } from '../../../../theme/textScale';
import { shadows, space } from '../../../../theme/tokens';

interface FloatingCardProps extends Pick<ViewProps, 'children' | 'onLayout'> {
  mapWidth: number;
  /** How far down the map's buttons reach. */
  buttonsHeight: number;
}

const WIDTH = 340;
/** The width of map that holds this card and the buttons. */
const BESIDE_BUTTONS_FROM = 780;

export default function FloatingCard({
  mapWidth,
  buttonsHeight,
  onLayout,
  children,
}: FloatingCardProps) {
  const textScale = useTextScale();
  const place = {
    width: usePanelWidth(WIDTH),
    marginTop: mapWidth < BESIDE_BUTTONS_FROM * textScale ? buttonsHeight : 0,
  };
  return (
    <Card rows onLayout={onLayout} style={[styles.card, place]}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadows.floating,
    position: 'absolute',
    top: space.m,
    left: space.m,
    maxWidth: '94%',
    maxHeight: '70%',
  },
  content: { padding: space.l },
});
