// A titled part of a screen.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { AppText } from '../ui';

interface ScreenSectionProps {
  title: string;
  /** Small print below the content. */
  note?: string;
  children: ReactNode;
}

export default function ScreenSection({
  title,
  note,
  children,
}: ScreenSectionProps) {
  return (
    <View style={styles.section}>
      <AppText variant="section" tone="neutral" level={2}>
        {title}
      </AppText>
      {children}
      {!!note && (
        <AppText variant="detail" tone="neutral">
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.s } });
