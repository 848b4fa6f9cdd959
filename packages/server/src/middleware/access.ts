// Lets a request in when its bearer token gives the access that the endpoint asks for.
import { t, type Access, type Role, type Words } from '@vanward/shared';
import type { Request } from 'express';
import type { ServerContext } from '../context';
import { identifyCaller } from '../services/accounts/sessions';
import type { Caller } from '../services/actor';
import { ApiError } from '../services/errors';
import { hasBeenDriver } from '../services/locations/shifts';
import { answerIn, askedLocale } from './locale';

type SignedInAccess = Exclude<Access, 'public'>;

const ALLOWED: Record<
  Exclude<SignedInAccess, 'user' | 'member'>,
  { roles: Role[]; refusal: Words }
> = {
  driver: { roles: ['driver'], refusal: () => t('Only a driver can do that') },
  dispatcher: {
    roles: ['admin', 'dispatcher'],
    refusal: () => t('Only a dispatcher can do that'),
  },
  admin: { roles: ['admin'], refusal: () => t('Only an admin can do that') },
};

function checkAccess({ user, actor }: Caller, access: SignedInAccess) {
  if (access === 'user') {
    if (!user)
      throw new ApiError(403, 'forbidden', () =>
        t('An API key cannot do that')
      );
    return;
  }
  if (!actor)
    throw new ApiError(403, 'no_organisation', () =>
      t('Create or join an organisation first')
    );
  if (access === 'member') return;
  const { roles, refusal } = ALLOWED[access];
  if (!roles.includes(actor.role))
    throw new ApiError(403, 'forbidden', refusal);
}

const isFormerDriver = async ({ db }: ServerContext, { user, actor }: Caller) =>
  !!user &&
  !!actor &&
  actor.role !== 'driver' &&
  hasBeenDriver(db, actor.memberId);

export async function admitCaller(
  context: ServerContext,
  request: Request,
  access: SignedInAccess,
  formerDrivers = false
) {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  const caller =
    token && (await identifyCaller(context, token, askedLocale(request)));
  if (!caller)
    throw new ApiError(401, 'unauthorised', () => t('Sign in to continue'));
  answerIn(request, caller.locale);
  if (formerDrivers && (await isFormerDriver(context, caller))) return caller;
  checkAccess(caller, access);
  return caller;
}
