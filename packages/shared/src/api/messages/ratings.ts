// What a client made of a completed visit.
import { z } from 'zod';
import { instantSchema, text, wholeNumber } from '../fields';

export const MOST_STARS = 5;
/** A rating of this or less goes to Attention. */
export const POOR_STARS = 2;

export const ratingDraftSchema = z.object({
  stars: wholeNumber(1, MOST_STARS),
  comment: text(1000).default(''),
});

export const ratingSchema = ratingDraftSchema.extend({
  ratedAt: instantSchema,
});
export type Rating = z.infer<typeof ratingSchema>;
