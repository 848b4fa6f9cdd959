// The box in which text is typed, without a visible label.
import { useContext, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useScaledType } from '../../../theme/textScale';
import {
  CONTROL_HEIGHT,
  MOST_GROWTH,
  radius,
  space,
  TARGET,
  typography,
} from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import AppIcon, { type IconShape } from '../content/AppIcon';
import { SubmitContext } from './submitContext';

export interface TextBoxProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** What a screen reader says. */
  label: string;
  icon?: IconShape;
  trailing?: ReactNode;
  invalid?: boolean;
  /** Filled rather than outlined, as for a search. */
  quiet?: boolean;
}

export default function TextBox({
  label,
  icon,
  trailing,
  invalid,
  quiet,
  onFocus,
  onBlur,
  ...rest
}: TextBoxProps) {
  const { dark, colours, tones } = useTheme();
  const submit = useContext(SubmitContext);
  const [focused, setFocused] = useState(false);
  const scaled = useScaledType(typography.input, MOST_GROWTH.input);
  const resting = quiet ? colours.inset : colours.outline;
  const valid = focused ? colours.link : resting;
  const borderColor = invalid ? tones.trouble.text : valid;
  const backgroundColor =
    quiet || rest.readOnly ? colours.inset : colours.field;
  return (
    <View
      style={[
        styles.box,
        { borderColor, backgroundColor },
        icon && styles.withIcon,
        focused && { boxShadow: `inset 0 0 0 1px ${borderColor}` },
      ]}
    >
      {icon && <AppIcon icon={icon} size={18} />}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        dataSet={{ ringless: true }}
        placeholderTextColor={colours.secondaryText}
        keyboardAppearance={dark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MOST_GROWTH.input}
        onSubmitEditing={rest.multiline ? undefined : submit}
        {...rest}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          scaled,
          icon && styles.afterIcon,
          !!trailing && styles.beforeTrailing,
          quiet && styles.quiet,
          rest.multiline && styles.multiline,
          { color: colours.text },
        ]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
  },
  withIcon: { paddingLeft: space.m },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT,
    // A press on the box's border is a press on the input.
    marginVertical: -1,
    paddingHorizontal: 14,
  },
  afterIcon: { paddingHorizontal: space.s },
  beforeTrailing: { paddingRight: 0 },
  quiet: { minHeight: TARGET },
  multiline: {
    minHeight: 96,
    paddingVertical: space.m,
    textAlignVertical: 'top',
  },
});
