// Every route of the API.
import { apiKeyRoutes } from './apiKeys';
import { healthRoutes } from './health';

export const apiRoutes = [...apiKeyRoutes, ...healthRoutes];
