// Health, for proxies, monitors and the phone's connection check.
import { systemApi } from '@vanward/shared';
import { serve } from '../middleware/serve';
import { checkHealth } from '../services/health';

export const healthRoutes = [
  serve(systemApi.health, ({ context }) => checkHealth(context)),
];
