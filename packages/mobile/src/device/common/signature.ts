// A signature is a document: dark ink on white paper, whatever the theme.
export const INK = 'black';
export const PAPER = 'white';
export const PEN_WIDTH = { minWidth: 1.2, maxWidth: 3.2 };

export const base64Of = (dataUrl: string) =>
  dataUrl.slice(dataUrl.indexOf(',') + 1);
