// The operator's settings, read from the environment and checked before anything starts.
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';

const wanted = (what: string) => ({
  error: ({ input }: { input: unknown }) =>
    `${input === undefined ? 'is missing' : 'is not valid'}: set it to ${what}`,
});

const count = (min: number, max: number) => {
  const message = wanted(`a number from ${min} to ${max}`);
  return z.coerce
    .number(message)
    .int(message)
    .min(min, message)
    .max(max, message);
};

/** All that the map import needs. */
export const storageSettings = z.object({
  DATABASE_URL: z.stringFormat(
    'postgres',
    /^postgres(ql)?:\/\//,
    wanted('postgres://user:password@host/database')
  ),
  DATA_DIR: z
    .string(wanted('a folder for documents, proof and the map'))
    .transform(path => resolve(path)),
  DATABASE_POOL_SIZE: count(2, 500).default(10),
  DATABASE_TIMEOUT_S: count(1, 3600).default(20),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      wanted('debug, info, warn, error or silent')
    )
    .default('info'),
  VALHALLA_URL: z
    .url({
      protocol: /^https?$/,
      ...wanted('the address of your Valhalla server'),
    })
    .optional(),
});

export const serverSettings = storageSettings.extend({
  PORT: count(0, 65_535).default(3000),
  HOST: z.string().optional(),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      ...wanted(
        'the address that people open, such as https://dispatch.example.com'
      ),
    })
    .transform(url => url.replace(/\/+$/, ''))
    .refine(
      url => !/\/\/.*[/?#]/.test(url),
      wanted('a host of its own, with no path')
    ),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    ...wanted('smtp://user:password@host:587'),
  }),
  MAIL_FROM: z.stringFormat(
    'sender',
    /@/,
    wanted('the address that mail comes from')
  ),
  SIGN_UP: z
    .enum(['open', 'invited'], wanted('open or invited'))
    .default('invited'),
  MAILS_PER_DAY: count(1, 10_000_000).optional(),
  WEBHOOK_ALLOW: z
    .stringFormat(
      'hosts',
      /^[^/*@]*$/,
      wanted('hosts with commas between them, such as erp.internal,10.0.0.5')
    )
    .transform(list => list.toLowerCase().match(/[^,\s]+/g) ?? [])
    .default([]),
  PROXY_COUNT: count(0, 10).default(0),
});
export type Settings = z.infer<typeof serverSettings>;

/** A fault that the operator can mend, told in plain words and without a stack. */
export class SetupError extends Error {}

/** The environment, with whatever it lacks taken from a `.env` file in the working folder. */
function loadEnvironment() {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return process.env;
}

export function readSettings<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Record<string, string | undefined> = loadEnvironment()
) {
  const given = Object.entries(environment).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const faults = result.error.issues.map(
    issue => `${issue.path.join()} ${issue.message}`
  );
  throw new SetupError(faults.join('\n'));
}
