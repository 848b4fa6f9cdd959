// Every route of the API.
import { accountRoutes } from './account';
import { apiKeyRoutes } from './apiKeys';
import { authRoutes } from './auth';
import { healthRoutes } from './health';
import { organisationRoutes } from './organisations';
import { teamRoutes } from './team';

export const apiRoutes = [
  ...accountRoutes,
  ...apiKeyRoutes,
  ...authRoutes,
  ...healthRoutes,
  ...organisationRoutes,
  ...teamRoutes,
];
