// The column in which the tracking page says anything, with the product's mark at its foot.
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import ToastSlot from '../../components/layout/ToastSlot';
import { AppText, BrandMark } from '../../components/ui';
import { PRODUCT_NAME } from '../../helpers/words/productName';
import { useBottomInset } from '../../hooks/useBottomInset';
import { GUTTER, space } from '../../theme/tokens';

interface TrackingColumnProps {
  children: ReactNode;
}

export default function TrackingColumn({ children }: TrackingColumnProps) {
  const paddingBottom = useBottomInset() + space.l;
  return (
    <>
      <ScrollView
        tabIndex={0}
        contentContainerStyle={[styles.column, { paddingBottom }]}
      >
        {children}
        <View style={styles.credit}>
          <BrandMark size={18} />
          <AppText aria-hidden variant="detail" tone="neutral">
            {PRODUCT_NAME}
          </AppText>
        </View>
      </ScrollView>
      <ToastSlot style={[styles.toasts, { paddingBottom }]} />
    </>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 600,
    gap: space.l,
    paddingTop: GUTTER,
    paddingHorizontal: GUTTER,
  },
  toasts: { marginHorizontal: space.m, marginTop: space.s },
  credit: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    marginTop: 'auto',
  },
});
