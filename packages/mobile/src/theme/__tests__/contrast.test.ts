import { describe, expect, test } from 'vitest';
import {
  DRIVER_COLOURS,
  driverColour,
  UNASSIGNED_COLOUR,
} from '../driverColours';
import { darkTheme, lightTheme } from '../themes';

function luminance(hex: string) {
  const [r, g, b] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(part =>
      part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4
    );
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

const tooFaint = (
  inks: readonly string[],
  grounds: readonly string[],
  least: number
) =>
  inks.flatMap(ink =>
    grounds
      .filter(
        ground =>
          Math.abs(Math.log(luminance(ink) / luminance(ground))) <
          Math.log(least)
      )
      .map(ground => `${ink} on ${ground}`)
  );

describe.each([lightTheme, darkTheme])(
  'with dark $dark',
  ({ colours, tones }) => {
    const surfaces = [
      colours.page,
      colours.card,
      colours.inset,
      colours.field,
      colours.selected,
    ];

    test('text keeps 4.5 on every surface and tint', () => {
      for (const { text, tint } of Object.values(tones)) {
        const inks = [text, colours.text, colours.secondaryText, colours.link];
        expect(tooFaint(inks, [...surfaces, tint], 4.5)).toEqual([]);
      }
    });

    test('icons and outlines keep 3', () => {
      expect(tooFaint([colours.icon, colours.outline], surfaces, 3)).toEqual(
        []
      );
    });

    test("buttons and drivers' colours carry white text", () => {
      const fills = [
        colours.primary,
        colours.danger,
        UNASSIGNED_COLOUR,
        ...DRIVER_COLOURS,
      ];
      expect(tooFaint([colours.onPrimary], fills, 4.5)).toEqual([]);
    });
  }
);

test('twelve drivers differ in colour, and the thirteenth starts again', () => {
  expect(new Set(DRIVER_COLOURS).size).toBe(12);
  expect(driverColour(12)).toBe(driverColour(0));
  expect(driverColour(null)).toBe(UNASSIGNED_COLOUR);
});
