// A titled run of a form's fields.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Divider, SplitLine } from '../ui';
import { space } from '../../theme/tokens';

interface FormSectionProps {
  title: string;
  /** Small print beside the title. */
  aside?: string;
  children: ReactNode;
}

export default function FormSection({
  title,
  aside,
  children,
}: FormSectionProps) {
  return (
    <View style={styles.section}>
      <Divider />
      <SplitLine>
        <AppText variant="section" tone="neutral" level={2}>
          {title}
        </AppText>
        <AppText variant="detail" tone="neutral">
          {aside}
        </AppText>
      </SplitLine>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.l, marginTop: space.s },
});
