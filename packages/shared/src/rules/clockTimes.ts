// Times of day, written HH:mm.
export const DAY_MINUTES = 24 * 60;

export const minuteOfClock = (clockTime: string) =>
  Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));

/** Hours that end no later than they start end on the next day. */
export const isOvernight = ({ start, end }: { start: string; end: string }) =>
  end <= start;
