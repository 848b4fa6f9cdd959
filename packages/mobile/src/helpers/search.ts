// Matches typed words against text, whatever the letter case, accents or order.
export const fold = (text: string) =>
  text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

export function searchFor(query: string) {
  const words = fold(query).split(/\s+/);
  return (...texts: (string | null | undefined)[]) => {
    const folded = fold(texts.join(' '));
    return words.every(word => folded.includes(word));
  };
}
