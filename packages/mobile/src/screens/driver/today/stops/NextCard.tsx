// The outline around whatever the driver does next.
import { t } from '@vanward/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';

interface NextCardProps {
  children: ReactNode;
}

export default function NextCard({ children }: NextCardProps) {
  const { colours } = useTheme();
  return (
    <View
      role="region"
      aria-label={t('Next stop')}
      style={[
        styles.card,
        { borderColor: colours.link, backgroundColor: colours.card },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.m,
    padding: space.m,
    borderWidth: 2,
    borderRadius: radius.card + 2,
  },
});
