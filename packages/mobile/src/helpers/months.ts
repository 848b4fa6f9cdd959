// Whole months, for days written as YYYY-MM-DD.
import { addDays } from '@vanward/shared';

export const startOfMonth = (date: string) => `${date.slice(0, 8)}01`;

export const startOfNextMonth = (date: string) =>
  startOfMonth(addDays(startOfMonth(date), 31));

export const endOfLastMonth = (date: string) => addDays(startOfMonth(date), -1);

export const startOfLastMonth = (date: string) =>
  startOfMonth(endOfLastMonth(date));
