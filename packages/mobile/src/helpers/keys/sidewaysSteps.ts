// How far each arrow key moves along a row.
export const SIDEWAYS_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowRight: 1,
};
