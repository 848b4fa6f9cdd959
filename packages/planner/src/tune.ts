// Reads a search setting while it is being tuned.
export const tune = (name: string, value: number) =>
  Number(process.env[`T_${name}`] ?? value);
