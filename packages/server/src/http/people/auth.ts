// Signing in and out.
import { authApi } from '@vanward/shared';
import { serve } from '../../middleware/serve';
import { requestCode } from '../../services/accounts/codes';
import { endSession } from '../../services/accounts/sessions';
import { signIn } from '../../services/accounts/signIn';

export const authRoutes = [
  serve(authApi.requestCode, async ({ context, request, body, locale }) => {
    await context.limits.signInsByNetwork.spend(String(request.ip));
    return requestCode(context, body.email, locale);
  }),
  serve(authApi.signIn, async ({ context, request, body }) => {
    await context.limits.signInsByNetwork.spend(String(request.ip));
    return signIn(context, body);
  }),
  serve(authApi.signOut, ({ context, user }) =>
    endSession(context, user.tokenHash)
  ),
  serve(authApi.endSession, ({ context, body }) =>
    endSession(context, body.sessionId)
  ),
];
