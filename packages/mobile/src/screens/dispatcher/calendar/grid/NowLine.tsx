// The line across the grid at the organisation's present time.
import { StyleSheet, View } from 'react-native';
import { clockTimeAt, minuteOn } from '../../../../helpers/taskWindow';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useNow } from '../../../../hooks/useNow';
import { useTheme } from '../../../../theme/useTheme';
import { heightAt, type Band } from '../layout/bands';

interface NowLineProps {
  bands: readonly Band[];
}

export default function NowLine({ bands }: NowLineProps) {
  const { colours } = useTheme();
  const { timezone } = useOrganisation();
  const now = useNow();

  return bands.map(band => {
    const minute = minuteOn(band.date, now, timezone);
    if (minute < band.from || minute >= band.to) return null;
    return (
      <View
        key={band.date}
        role="img"
        aria-label={`Now, ${clockTimeAt(minute)}`}
        style={[
          styles.line,
          {
            top: band.top + heightAt(band, minute),
            backgroundColor: colours.danger,
          },
        ]}
      />
    );
  });
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    // Faint enough to read a stop's words through.
    opacity: 0.6,
    pointerEvents: 'none',
  },
});
