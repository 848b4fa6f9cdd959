// Says which rows are shown, and turns the pages.
import { t } from '@vanward/shared';
import ChevronFirst from 'lucide-react-native/icons/chevron-first';
import ChevronLast from 'lucide-react-native/icons/chevron-last';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { TIGHT_GROWTH } from '../../../theme/tokens';
import AppText from '../content/AppText';
import IconButton from '../controls/IconButton';

interface PageControlsProps {
  page: number;
  pageSize: number;
  total: number;
  onChange: (page: number) => void;
}

export default function PageControls({
  page,
  pageSize,
  total,
  onChange,
}: PageControlsProps) {
  const last = Math.ceil(total / pageSize);
  const firstRow = Math.min((page - 1) * pageSize + 1, total);
  const lastRow = Math.min(page * pageSize, total);
  const turns = [
    { label: t('First page'), icon: ChevronFirst, to: 1 },
    { label: t('Previous page'), icon: ChevronLeft, to: page - 1 },
    { label: t('Next page'), icon: ChevronRight, to: page + 1 },
    { label: t('Last page'), icon: ChevronLast, to: last },
  ];

  return (
    <View style={styles.controls}>
      <AppText
        aria-live="polite"
        variant="label"
        tone="neutral"
        tabular
        maxFontSizeMultiplier={TIGHT_GROWTH}
        style={styles.rows}
      >
        {t('{firstRow, number}–{lastRow, number} of {total, number}', {
          firstRow,
          lastRow,
          total,
        })}
      </AppText>
      {turns.map(({ to, ...button }, index) => (
        <IconButton
          key={index}
          {...button}
          disabled={to === page || to < 1 || to > last}
          onPress={() => onChange(to)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center' },
  rows: { flex: 1 },
});
