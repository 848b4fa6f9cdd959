// A line of the team's week: who it is about, beside or above its seven days.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../../theme/tokens';

interface WeekRowProps {
  heading?: ReactNode;
  roomy: boolean;
  children: ReactNode;
}

export default function WeekRow({ heading, roomy, children }: WeekRowProps) {
  return (
    <View style={[styles.row, roomy && styles.beside]}>
      <View style={[styles.heading, roomy && styles.column]}>{heading}</View>
      <View style={[styles.days, roomy && styles.roomyDays]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  beside: { flexDirection: 'row' },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  column: { width: 200 },
  days: { flexDirection: 'row', gap: 2 },
  roomyDays: { flex: 1, gap: 6 },
});
