// Organisations.
import { organisationApi } from '@vanward/shared';
import { serve } from '../../middleware/serve';
import {
  createOrganisation,
  updateOrganisation,
} from '../../services/team/organisations';

export const organisationRoutes = [
  serve(organisationApi.create, ({ context, user, body }) =>
    createOrganisation(context, user.id, body)
  ),
  serve(organisationApi.update, ({ context, actor, body }) =>
    updateOrganisation(context, actor, body)
  ),
];
