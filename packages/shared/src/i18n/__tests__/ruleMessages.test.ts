import { expect, test } from 'vitest';
import { z } from 'zod';
import de from '../../../locales/de.json';
import * as shared from '../..';

shared.addCatalogue('de', de);

function* messagesIn(value, seen = new Set()): Generator<() => string> {
  if (typeof value !== 'object' || !value || seen.has(value)) return;
  seen.add(value);
  const isRule =
    value instanceof z.core.$ZodType || value instanceof z.core.$ZodCheck;
  const parts = isRule ? value._zod.def : value;
  if (isRule && parts.error?.({})) yield () => parts.error({});
  for (const part of Object.values(parts)) yield* messagesIn(part, seen);
}

test('no rule’s message is worded before its reader is known', () => {
  const messages = [...messagesIn(shared)];
  expect(messages.length).toBeGreaterThan(100);
  expect(
    messages
      .filter(words => shared.inLocale('de-DE', words) === words())
      .map(words => words())
  ).toEqual([]);
});
