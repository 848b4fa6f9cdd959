// The lines across the grid: faint for hours, and firm between days.
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../../theme/useTheme';
import { heightAt, hourLines, type Band } from '../layout/bands';

interface HourLinesProps {
  bands: readonly Band[];
}

export default function HourLines({ bands }: HourLinesProps) {
  const { colours } = useTheme();

  return bands.map(band => (
    <View
      key={band.date}
      style={[
        styles.band,
        { height: band.height, borderColor: colours.handle },
      ]}
    >
      {hourLines(band).map(minute => (
        <View
          key={minute}
          style={[
            styles.line,
            { top: heightAt(band, minute), backgroundColor: colours.divider },
          ]}
        />
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  band: { borderBottomWidth: 2 },
  line: { position: 'absolute', left: 0, right: 0, height: 1, opacity: 0.6 },
});
