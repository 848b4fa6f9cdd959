// A card that leads with one figure, which opens its tasks.
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppIcon,
  AppText,
  Card,
  IconTile,
  PressArea,
  type IconShape,
} from '../../../../components/ui';
import { usePanelWidth } from '../../../../theme/textScale';
import type { Tone } from '../../../../theme/themes';
import { radius, space } from '../../../../theme/tokens';

export interface FigureCardProps {
  label: string;
  value: string;
  detail: string;
  icon: IconShape;
  tone?: Tone;
  /** The least width at which it shares a row with others, or null if it never does. */
  abreastFrom?: number | null;
  onPress: () => void;
  children?: ReactNode;
}

export default function FigureCard({
  label,
  value,
  detail,
  icon,
  tone = 'neutral',
  abreastFrom = 320,
  onPress,
  children,
}: FigureCardProps) {
  const flexBasis = usePanelWidth(abreastFrom ?? 0) || '100%';
  return (
    <Card role="group" aria-label={label} style={[styles.card, { flexBasis }]}>
      <PressArea onPress={onPress} style={styles.heading}>
        <View style={styles.words}>
          <AppText variant="label" tone="neutral">
            {label}
          </AppText>
          <View style={styles.value}>
            <AppText variant="display" tabular style={styles.figure}>
              {value}
            </AppText>
            <AppIcon icon={ChevronRight} size={20} tone="info" />
          </View>
          <AppText variant="detail" tone="neutral">
            {detail}
          </AppText>
        </View>
        <IconTile icon={icon} tone={tone} />
      </PressArea>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1 },
  heading: {
    flexDirection: 'row',
    gap: space.m,
    margin: -space.s,
    padding: space.s,
    borderRadius: radius.small,
  },
  words: { flex: 1, gap: 2 },
  value: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  figure: { flexShrink: 1 },
});
