// A new locale draws every screen afresh, so it waits for whatever would be lost by that.
const holds = new Set<Promise<void>>();

/** Gives the function that lets go. */
export function holdLocale() {
  let release: () => void;
  const hold = new Promise<void>(resolve => (release = resolve));
  holds.add(hold);
  return () => {
    holds.delete(hold);
    release();
  };
}

export async function whenLocaleIsFree() {
  while (holds.size > 0) await Promise.all([...holds]);
}
