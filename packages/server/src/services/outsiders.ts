// Cuts a value down to what its schema names, before it leaves for a shop or a webhook.
import { CLIENT_DETAILS } from '@vanward/shared';
import { z } from 'zod';

type Fields = Record<string, unknown>;
type Hides = (name: string, fields: Fields) => boolean;

/** Unlike parsing, it checks nothing, so no stored value can make it fail. */
function keep(schema: unknown, value: unknown, hides: Hides): unknown {
  if (value == null) return value;
  if (schema instanceof z.ZodNullable || schema instanceof z.ZodOptional)
    return keep(schema.unwrap(), value, hides);
  if (schema instanceof z.ZodArray)
    return (value as unknown[]).map(item => keep(schema.element, item, hides));
  if (!(schema instanceof z.ZodObject)) return value;
  const [fields, kept]: [Fields, Fields] = [value as Fields, {}];
  for (const [name, part] of Object.entries(schema.shape))
    if (!hides(name, fields)) kept[name] = keep(part, fields[name], hides);
  return kept;
}

export const keepNamed = (schema: z.ZodType, value: unknown) =>
  keep(schema, value, () => false) as Fields;

export const showToShop = (schema: z.ZodType, value: unknown) =>
  keep(
    schema,
    value,
    (name, { clientId }) => !!clientId && CLIENT_DETAILS.includes(name)
  ) as Fields;
