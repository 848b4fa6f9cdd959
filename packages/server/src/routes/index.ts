// Every route of the API.
import { accountRoutes } from './account';
import { actionRoutes } from './actions';
import { analyticsRoutes } from './analytics';
import { apiKeyRoutes } from './apiKeys';
import { authRoutes } from './auth';
import { changeRoutes } from './changes';
import { exportRoutes } from './exports';
import { fileRoutes } from './files';
import { geocodeRoutes } from './geocode';
import { healthRoutes } from './health';
import { importRoutes } from './imports';
import { locationRoutes } from './locations';
import { optimiseRoutes } from './optimise';
import { organisationRoutes } from './organisations';
import { planRoutes } from './plans';
import { progressRoutes } from './progress';
import { regionRoutes } from './region';
import { taskRoutes } from './tasks';
import { teamRoutes } from './team';
import { trackingRoutes } from './tracking';

export const apiRoutes = [
  ...accountRoutes,
  ...actionRoutes,
  ...analyticsRoutes,
  ...apiKeyRoutes,
  ...authRoutes,
  ...changeRoutes,
  ...exportRoutes,
  ...fileRoutes,
  ...geocodeRoutes,
  ...healthRoutes,
  ...importRoutes,
  ...locationRoutes,
  ...optimiseRoutes,
  ...organisationRoutes,
  ...planRoutes,
  ...progressRoutes,
  ...regionRoutes,
  ...taskRoutes,
  ...teamRoutes,
  ...trackingRoutes,
];
