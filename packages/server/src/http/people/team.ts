// Members, their phones' diagnostics, and invites.
import { diagnosticsApi, teamApi } from '@vanward/shared';
import { serve, serveChange } from '../../middleware/serve';
import { setDriverDate } from '../../services/team/driverDates';
import {
  createInvite,
  listInvites,
  revokeInvite,
} from '../../services/team/invites';
import {
  listTeam,
  saveDiagnostics,
  updateMember,
} from '../../services/team/members';

export const teamRoutes = [
  serve(teamApi.list, async ({ context, actor }) => ({
    members: await listTeam(context, actor),
  })),
  serveChange(teamApi.update, ({ context, actor, params, body }) =>
    updateMember(context, actor, params.id, body)
  ),
  serveChange(teamApi.setDay, ({ context, actor, params, body }) =>
    setDriverDate(context, actor, params, body)
  ),
  serveChange(teamApi.clearDay, ({ context, actor, params }) =>
    setDriverDate(context, actor, params, null)
  ),
  serve(teamApi.listInvites, async ({ context, actor }) => ({
    invites: await listInvites(context, actor),
  })),
  serve(teamApi.invite, ({ context, actor, body }) =>
    createInvite(context, actor, body)
  ),
  serve(teamApi.revokeInvite, ({ context, actor, params }) =>
    revokeInvite(context, actor, params.id)
  ),
  serve(diagnosticsApi.report, ({ context, actor, body }) =>
    saveDiagnostics(context, actor, body)
  ),
];
