// Organisations.
import { organisationApi } from '@vanward/shared';
import { serve, serveChange } from '../../middleware/serve';
import { removeLogo, setLogo } from '../../services/files/logo';
import { downloadOrganisation } from '../../services/organisationData/download';
import { eraseOrganisation } from '../../services/organisationData/erase';
import {
  createOrganisation,
  updateOrganisation,
} from '../../services/team/organisations';

export const organisationRoutes = [
  serve(organisationApi.create, ({ context, user, body }) =>
    createOrganisation(context, user.id, body)
  ),
  serveChange(organisationApi.update, ({ context, actor, body }) =>
    updateOrganisation(context, actor, body)
  ),
  serve(organisationApi.setLogo, ({ context, actor, file }) =>
    setLogo(context, actor.orgId, file.bytes)
  ),
  serve(organisationApi.removeLogo, ({ context, actor }) =>
    removeLogo(context, actor.orgId)
  ),
  serve(organisationApi.download, ({ context, actor, response }) =>
    downloadOrganisation(context, actor, response.attachment('vanward.zip'))
  ),
  serve(organisationApi.erase, ({ context, actor, query }) =>
    eraseOrganisation(context, actor, query.name)
  ),
];
