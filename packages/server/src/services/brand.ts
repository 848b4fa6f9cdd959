// The product's name, colours and mark, for mails and PDFs.
export const BRAND = {
  // eslint-disable-next-line words/untranslated -- The same in every language.
  name: 'Vanward',
  blue: '#0761E0',
  text: '#1C1C1E',
  secondary: '#6E6E74',
  divider: '#E5E5E5',
  inset: '#F2F2F7',
  paper: '#FFFFFF',
  /** The road in the mark, as an SVG path on a square of 64. */
  mark: 'M13 23 27 47 48 17M36.5 17.5 48.5 16 51 28',
} as const;
