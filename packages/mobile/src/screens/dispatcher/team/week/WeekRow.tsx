// A line of the team's week: who it is about, beside or above its seven days.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../../theme/tokens';

/** Names stand `beside` or `above` their days. Days that do not fit across are `wrapped`, each with its date. */
export type WeekLayout = 'beside' | 'above' | 'wrapped';

interface WeekRowProps {
  heading?: ReactNode;
  layout: WeekLayout;
  children: ReactNode;
}

export default function WeekRow({ heading, layout, children }: WeekRowProps) {
  const roomy = layout === 'beside';
  return (
    <View style={[styles.row, roomy && styles.beside]}>
      <View style={[styles.heading, roomy && styles.column]}>{heading}</View>
      <View
        style={[
          styles.days,
          roomy && styles.roomyDays,
          layout === 'wrapped' && styles.wrapped,
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  beside: { flexDirection: 'row' },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  column: { width: 200 },
  days: { flexDirection: 'row', gap: 2 },
  wrapped: { flexWrap: 'wrap' },
  roomyDays: { flex: 1, gap: 6 },
});
