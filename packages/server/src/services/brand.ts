// The product's colours, for mails and PDFs.
export const BRAND = {
  blue: '#0761E0',
  text: '#1C1C1E',
  secondary: '#6E6E74',
  divider: '#E5E5E5',
  inset: '#F2F2F7',
  paper: '#FFFFFF',
} as const;
