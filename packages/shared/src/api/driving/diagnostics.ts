// What a phone reports about itself, so that a dispatcher can tell why a van went quiet.
import { z } from 'zod';
import { endpoint } from '../endpoint';
import {
  deviceInstantSchema,
  instantSchema,
  text,
  wholeNumber,
} from '../fields';

export const MAX_APP_ERRORS = 20;

const diagnosticsReportSchema = z.object({
  appVersion: text(40),
  /** Such as "Pixel 8, Android 15". */
  device: text(200),
  locationPermission: z.enum([
    'granted',
    'foreground_only',
    'denied',
    'not_asked',
  ]),
  /** `paused` after two hours without a task; `no_position` when the device cannot tell where it is. */
  locationState: z.enum(['on', 'off', 'paused', 'no_position']).optional(),
  /** From 0 to 1. */
  batteryLevel: z.number().min(0).max(1).nullable(),
  /** Steps, signatures and photos that the phone has yet to send. */
  unsentCount: wholeNumber(0, 1_000_000),
  /** Those since the last report; the server keeps the latest. */
  errors: z
    .array(z.object({ at: deviceInstantSchema, message: text(500) }))
    .max(MAX_APP_ERRORS),
});
export type DiagnosticsReport = z.infer<typeof diagnosticsReportSchema>;

export const diagnosticsSchema = diagnosticsReportSchema.extend({
  reportedAt: instantSchema,
});
export type Diagnostics = z.infer<typeof diagnosticsSchema>;

export const diagnosticsApi = {
  report: endpoint({
    method: 'put',
    path: '/diagnostics',
    summary: "Report the state of a driver's phone",
    access: 'driver',
    body: diagnosticsReportSchema,
  }),
};
