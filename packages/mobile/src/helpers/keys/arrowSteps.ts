// How far each arrow key moves through a list.
export const ARROW_STEPS: Record<string, number> = {
  ArrowDown: 1,
  ArrowUp: -1,
};
