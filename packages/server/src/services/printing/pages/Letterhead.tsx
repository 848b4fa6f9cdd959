// The page that every PDF is printed on: a title above, the product's mark below.
import {
  Page,
  Path,
  Rect,
  StyleSheet,
  Svg,
  Text,
  View,
} from '@react-pdf/renderer';
import type { ReactNode } from 'react';
import { BRAND } from '../../brand';
import { FONT_FAMILIES } from './fonts';

interface LetterheadProps {
  title: string;
  subtitle: string;
  children: ReactNode;
}

export default function Letterhead({
  title,
  subtitle,
  children,
}: LetterheadProps) {
  return (
    <Page size="A4" style={styles.page}>
      <View fixed style={styles.header}>
        <Text style={styles.title}>{title}</Text>
        <Text style={styles.subtitle}>{subtitle}</Text>
      </View>
      {children}
      <View fixed style={styles.footer}>
        <Svg width={12} height={12} viewBox="0 0 64 64">
          <Rect width={64} height={64} rx={15} ry={15} fill={BRAND.blue} />
          <Path
            d="M13 23 27 47 48 17M36.5 17.5 48.5 16 51 28"
            fill="none"
            stroke={BRAND.paper}
            strokeWidth={6.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
        <Text>Vanward</Text>
      </View>
    </Page>
  );
}

const MARGIN = 44;

const styles = StyleSheet.create({
  page: {
    padding: MARGIN,
    paddingBottom: 64,
    fontFamily: FONT_FAMILIES,
    fontSize: 10,
    color: BRAND.text,
  },
  header: {
    marginBottom: 12,
    paddingBottom: 14,
    borderBottom: `2 solid ${BRAND.blue}`,
  },
  title: { fontSize: 20, fontWeight: 600 },
  subtitle: { marginTop: 4, fontSize: 11, color: BRAND.secondary },
  footer: {
    position: 'absolute',
    left: MARGIN,
    right: MARGIN,
    bottom: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    fontSize: 8,
    color: BRAND.secondary,
  },
});
