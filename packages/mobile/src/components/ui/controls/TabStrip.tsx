// Underlined tabs that switch what a screen shows.
import { StyleSheet, View } from 'react-native';
import { moveFocus } from '../../../helpers/keys/moveFocus';
import { space, TARGET, TIGHT_GROWTH } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import AppText from '../content/AppText';
import type { ChoiceProps } from './choices';
import PressArea from './PressArea';

export default function TabStrip<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const { colours } = useTheme();
  return (
    <View
      role="tablist"
      aria-label={label}
      onKeyDownCapture={event => moveFocus(event, '[role=tab]')?.click()}
      style={[styles.strip, { borderColor: colours.divider }]}
    >
      {options.map(option => {
        const selected = option.value === value;
        return (
          <PressArea
            key={String(option.value)}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, selected && { borderColor: colours.link }]}
          >
            <AppText
              variant="row"
              maxFontSizeMultiplier={TIGHT_GROWTH}
              tone={selected ? 'info' : 'neutral'}
            >
              {option.label}
            </AppText>
          </PressArea>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', borderBottomWidth: 1 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TARGET,
    marginBottom: -1,
    paddingHorizontal: space.xs,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
});
