// The line across the grid at the present time.
import { formatClockTime, t } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import { clockTimeAt } from '../../../../helpers/taskWindow';
import { useTheme } from '../../../../theme/useTheme';
import type { Band } from '../layout/bands';
import { useNowPlace } from './useNowPlace';

interface NowLineProps {
  bands: readonly Band[];
}

export default function NowLine({ bands }: NowLineProps) {
  const { colours } = useTheme();
  const now = useNowPlace(bands);
  return (
    now && (
      <View
        role="img"
        aria-label={t('Now, {time}', {
          time: formatClockTime(clockTimeAt(now.minute)),
        })}
        style={[
          styles.line,
          { top: now.top - 1, backgroundColor: colours.danger },
        ]}
      />
    )
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    // Faint enough to read a stop's words through.
    opacity: 0.3,
    pointerEvents: 'none',
  },
});
