// Field rules that forms and the server share, with messages written for people.
import { z } from 'zod';
import { LOCALES, matchLocale } from '../i18n/locales';
import { withError, type Words } from '../i18n/translate';

export const idSchema = z.guid(withError('Use a UUID')).toLowerCase();
export const idParams = z.object({ id: idSchema });

/** PostgreSQL cannot store NUL or half of a surrogate pair. */
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const isStorable = (value: string) => !UNSTORABLE.test(value);

/** For text that must not be refused, such as a note that travels with a completion. */
export const storableText = (typed: string) =>
  typed.split(UNSTORABLE).join('').trim();

export const hasOwnIds = (list: { id: string }[]) =>
  new Set(list.map(({ id }) => id)).size === list.length;

/** Trimmed text. */
export const text = (max: number) =>
  z
    .string(withError('Enter some text'))
    .trim()
    .max(max, withError('Use at most {max} characters', { max }))
    .refine(isStorable, withError('Remove the unreadable characters'));

export const requiredText = (max: number, message: { error: Words }) =>
  text(max).min(1, message);

export const localeSchema = z.enum(
  LOCALES,
  withError(
    'Choose English, German, Spanish or French, with a tag such as de or fr-CA'
  )
);

/** Takes any language tag, and gives the nearest locale that Vanward speaks. */
export const languageTagSchema = text(100)
  .overwrite(tag => matchLocale([tag]) ?? tag)
  .pipe(localeSchema);

/** The secret in a client's link. */
export const tokenParams = z.object({ token: text(200) });

export const wholeNumber = (min: number, max: number) => {
  const message = withError(
    'Enter a whole number from {min, number} to {max, number}',
    { min, max }
  );
  return z.int(message).min(min, message).max(max, message);
};

const WEIGHT_MESSAGE = withError('Enter a weight from 0 to 1000000');

/** In the firm's own unit, with any decimals. */
export const weightSchema = z
  .number(WEIGHT_MESSAGE)
  .min(0, WEIGHT_MESSAGE)
  .max(1_000_000, WEIGHT_MESSAGE)
  .overwrite(weight => Math.round(weight * 1000) / 1000);

export const isSameSkill = (a: string, b: string) =>
  a.toLowerCase() === b.toLowerCase();

export const distinctSkills = (skills: string[]) =>
  skills.filter(
    (skill, index) =>
      skills.findIndex(other => isSameSkill(skill, other)) === index
  );

/** Named by the firm. Letter case does not tell two skills apart. */
export const skillsSchema = z
  .array(
    requiredText(60, withError('Name the skill')),
    withError('Give a list of skills')
  )
  .max(50, { ...withError('Choose at most 50 skills'), abort: true })
  .overwrite(distinctSkills);

export const emailSchema = z
  .string(withError('Enter an e-mail address'))
  .trim()
  .toLowerCase()
  .max(254, { ...withError('That address is too long'), abort: true })
  .regex(
    z.regexes.html5Email,
    withError('Enter an address such as name@example.com')
  );

const inThisCentury = (value: string) => value.startsWith('20');
const YEAR_MESSAGE = withError('Use a year from 2000 to 2099');

/** A calendar day in the organisation's zone, as YYYY-MM-DD. */
export const dateSchema = z.iso
  .date({ ...withError('Enter a date as YYYY-MM-DD'), abort: true })
  .refine(inThisCentury, YEAR_MESSAGE);

/** A wall-clock time in the organisation's zone, as HH:mm. */
export const clockTimeSchema = z.iso.time({
  precision: -1,
  ...withError('Enter a time as HH:mm'),
});

/** A moment by a phone's clock, which may be years out and must not cost the work that it stamps. */
export const deviceInstantSchema = z.union(
  [
    z.iso.datetime({ offset: true, abort: true }),
    z.iso.datetime({ offset: true, abort: true, precision: -1 }),
  ],
  withError('Enter an ISO 8601 time with its zone')
);

export const instantSchema = deviceInstantSchema.refine(
  inThisCentury,
  YEAR_MESSAGE
);

export const versionSchema = wholeNumber(0, 2_000_000_000);

/** Squaring a vanishingly small number is an error in PostgreSQL. */
const zeroIfTiny = (value: number) => (Math.abs(value) < 1e-12 ? 0 : value);

const degrees = (limit: number, message: { error: Words }) =>
  z
    .number(message)
    .min(-limit, message)
    .max(limit, message)
    .overwrite(zeroIfTiny);

export const pointSchema = z.object({
  lat: degrees(90, withError('Enter a latitude from -90 to 90')),
  lng: degrees(180, withError('Enter a longitude from -180 to 180')),
});
export type Point = z.infer<typeof pointSchema>;

export const addressSchema = requiredText(500, withError('Enter an address'));

export const placeSchema = pointSchema.extend({ address: addressSchema });
export type Place = z.infer<typeof placeSchema>;

export const errorSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** A message for each field at fault, by its dotted path. */
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorBody = z.infer<typeof errorSchema>;

/** A count from 1, as a query string gives it. */
export const numeral = (max: number) =>
  z.coerce.number<number>().pipe(wholeNumber(1, max));
