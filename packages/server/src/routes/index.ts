// Every route of the API.
import { healthRoutes } from './health';

export const apiRoutes = [...healthRoutes];
