// Every route of the API.
import { accountRoutes } from './people/account';
import { actionRoutes } from './driving/actions';
import { analyticsRoutes } from './reports/analytics';
import { apiKeyRoutes } from './people/apiKeys';
import { authRoutes } from './people/auth';
import { changeRoutes } from './work/changes';
import { clientRoutes } from './clients/clients';
import { clientSheetRoutes } from './spreadsheets/clientSheets';
import { exportRoutes } from './reports/exports';
import { fileRoutes } from './work/files';
import { geocodeRoutes } from './map/geocode';
import { healthRoutes } from './health';
import { importRoutes } from './spreadsheets/imports';
import { learningRoutes } from './planning/learning';
import { locationRoutes } from './driving/locations';
import { mailRoutes } from './people/mails';
import { messageRoutes } from './work/messages';
import { optimiseRoutes } from './planning/optimise';
import { organisationRoutes } from './people/organisations';
import { paymentRoutes } from './reports/payments';
import { planRoutes } from './planning/plans';
import { progressRoutes } from './planning/progress';
import { regionRoutes } from './map/region';
import { routeCopyRoutes } from './work/routeCopies';
import { searchRoutes } from './work/search';
import { standingOrderRoutes } from './clients/standingOrders';
import { taskRoutes } from './work/tasks';
import { teamRoutes } from './people/team';
import { trackingRoutes } from './work/tracking';
import { webhookRoutes } from './integrations/webhooks';

/** Express tries them in order, so the busiest come first. */
export const apiRoutes = [
  ...changeRoutes,
  ...locationRoutes,
  ...actionRoutes,
  ...taskRoutes,
  ...accountRoutes,
  ...analyticsRoutes,
  ...apiKeyRoutes,
  ...authRoutes,
  ...clientRoutes,
  ...clientSheetRoutes,
  ...exportRoutes,
  ...fileRoutes,
  ...geocodeRoutes,
  ...healthRoutes,
  ...importRoutes,
  ...learningRoutes,
  ...mailRoutes,
  ...messageRoutes,
  ...optimiseRoutes,
  ...organisationRoutes,
  ...paymentRoutes,
  ...planRoutes,
  ...progressRoutes,
  ...regionRoutes,
  ...routeCopyRoutes,
  ...searchRoutes,
  ...standingOrderRoutes,
  ...teamRoutes,
  ...trackingRoutes,
  ...webhookRoutes,
];
