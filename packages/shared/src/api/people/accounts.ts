// Signing in, and what a person can do with their own account.
import { z } from 'zod';
import { withError } from '../../i18n/translate';
import { endpoint } from '../endpoint';
import {
  emailSchema,
  idParams,
  idSchema,
  languageTagSchema,
  localeSchema,
  text,
} from '../fields';
import { organisationSchema } from './organisations';
import { memberNameSchema, memberSchema, roleSchema } from './team';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MIN = 10;

export const passwordSchema = z
  .string(withError('Enter a password'))
  .min(10, withError('Use at least 10 characters'))
  .max(200, withError('Use at most 200 characters'));

const offeredInviteSchema = z.object({
  id: idSchema,
  organisationName: z.string(),
  inviterName: z.string(),
  role: roleSchema,
});
export type OfferedInvite = z.infer<typeof offeredInviteSchema>;

const accountSchema = z.object({
  email: z.string(),
  hasPassword: z.boolean(),
  /** Their own choice. Null follows their device, and then their firm. */
  locale: localeSchema.nullable(),
  member: memberSchema.nullable(),
  organisation: organisationSchema.nullable(),
  /** Who invited them, until they confirm that this is their firm. */
  welcomeFrom: z.string().nullable(),
  /** What someone without an organisation can choose from. */
  invites: z.array(offeredInviteSchema),
  /** Why someone without an organisation is not in the one that they may expect. */
  shutOut: z
    .object({
      reason: z.enum(['deactivated', 'invite_expired']),
      organisationName: z.string(),
    })
    .nullable(),
  mayCreateOrganisation: z.boolean(),
  /** Ends this session, and can do nothing else. */
  sessionId: z.string(),
});
export type Account = z.infer<typeof accountSchema>;

const credentialsSchema = z
  .object({
    email: emailSchema,
    code: z
      .string()
      .trim()
      .regex(/^\d{6}$/, withError('Enter the six digits from the mail')),
    password: z.string().min(1, withError('Enter your password')).max(200),
    /** The secret of the mailed link, which needs no address. */
    link: text(100),
  })
  .partial()
  .refine(
    ({ email, code, password, link }) => link || (email && (code || password)),
    withError('Give an e-mail address with a code or a password')
  );
export type Credentials = z.infer<typeof credentialsSchema>;

export const authApi = {
  requestCode: endpoint({
    method: 'post',
    path: '/auth/codes',
    summary: 'Mail a one-time code and sign-in link',
    access: 'public',
    body: z.object({ email: emailSchema }),
    response: z.object({
      /** The mail server did not take it yet, and it will be retried. */
      delayed: z.boolean(),
      /** Only an address with an account or an invite is mailed, and the answer does not say which this is. */
      invitedOnly: z.literal(true).optional(),
    }),
    status: 202,
  }),
  signIn: endpoint({
    method: 'post',
    path: '/auth/sessions',
    summary: 'Sign in with a code, a password or a mailed link',
    access: 'public',
    body: credentialsSchema,
    response: accountSchema.extend({ token: z.string() }),
  }),
  signOut: endpoint({
    method: 'delete',
    path: '/auth/sessions/current',
    summary: 'Sign out',
    access: 'user',
  }),
  endSession: endpoint({
    method: 'post',
    path: '/auth/sign-outs',
    summary: 'End a session by its id, for a device that signed out offline',
    access: 'public',
    body: z.object({ sessionId: text(100) }),
  }),
};

export const accountApi = {
  get: endpoint({
    method: 'get',
    path: '/me',
    summary: 'Read your account',
    access: 'user',
    response: accountSchema,
  }),
  update: endpoint({
    method: 'patch',
    path: '/me',
    summary: 'Change your name, language or push device, or confirm your firm',
    access: 'user',
    body: z
      .object({
        name: memberNameSchema,
        locale: languageTagSchema.nullable(),
        pushDeviceId: text(500).nullable(),
        welcomeFrom: z.null(),
      })
      .partial(),
    response: accountSchema,
  }),
  setPassword: endpoint({
    method: 'put',
    path: '/me/password',
    summary: 'Set your password and end your other sessions',
    access: 'user',
    body: z.object({ password: passwordSchema }),
    response: accountSchema,
  }),
  acceptInvite: endpoint({
    method: 'post',
    path: '/invites/:id/accept',
    summary: 'Join the organisation that invited you',
    access: 'user',
    params: idParams,
    response: accountSchema,
  }),
  leave: endpoint({
    method: 'delete',
    path: '/me/membership',
    summary: 'Leave your organisation',
    access: 'user',
    response: accountSchema,
  }),
  erase: endpoint({
    method: 'delete',
    path: '/me',
    summary: 'Delete your account, details and locations',
    access: 'user',
  }),
};
