// The fill and ink of each kind of button.
import type { Theme } from '../../../theme/themes';

export const buttonColours = ({ colours, tones }: Theme) => ({
  primary: { fill: colours.primary, ink: colours.onPrimary },
  tinted: { fill: tones.info.tint, ink: colours.link },
  secondary: { fill: colours.inset, ink: colours.text },
  plain: { fill: undefined, ink: colours.link },
  quiet: { fill: undefined, ink: colours.secondaryText },
  floating: { fill: colours.card, ink: colours.text },
  danger: { fill: colours.danger, ink: colours.onPrimary },
  dangerTinted: { fill: tones.trouble.tint, ink: tones.trouble.text },
});

export type ButtonVariant = keyof ReturnType<typeof buttonColours>;
