// A person's own account.
import { accountApi } from '@vanward/shared';
import { serve } from '../../middleware/serve';
import {
  eraseAccount,
  leaveOrganisation,
  readAccount,
  updateAccount,
} from '../../services/accounts/account';
import { setPassword } from '../../services/accounts/passwords';
import { acceptInvite } from '../../services/team/invites';

export const accountRoutes = [
  serve(accountApi.get, ({ context, user }) => readAccount(context, user)),
  serve(accountApi.update, async ({ context, user, actor, body }) => {
    await updateAccount(context, user, actor, body);
    return readAccount(context, user);
  }),
  serve(accountApi.setPassword, async ({ context, user, body }) => {
    await setPassword(context, user, body.password);
    return readAccount(context, user);
  }),
  serve(accountApi.acceptInvite, async ({ context, user, params }) => {
    await acceptInvite(context, user.id, params.id, { chosen: true });
    return readAccount(context, user);
  }),
  serve(accountApi.leave, async ({ context, user, actor }) => {
    await leaveOrganisation(context, actor);
    return readAccount(context, user);
  }),
  serve(accountApi.erase, ({ context, user, actor, locale }) =>
    eraseAccount(context, user, actor, locale)
  ),
];
