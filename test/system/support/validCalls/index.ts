// For each route that takes input, a call that works, naming the real records of the scene's firm.
import type { Call } from '../calls';
import type { Scene } from '../scene';
import { CLIENT_CALLS } from './clients';
import { DRIVING_CALLS } from './driving';
import { IMPORT_CALLS } from './imports';
import { INTEGRATION_CALLS } from './integrations';
import { MAP_CALLS } from './map';
import { PEOPLE_CALLS } from './people';
import { PLANNING_CALLS } from './planning';
import { REPORT_CALLS } from './reports';
import { TASK_CALLS } from './tasks';
import { TRACKING_CALLS } from './tracking';

const VALID_CALLS = {
  ...CLIENT_CALLS,
  ...DRIVING_CALLS,
  ...IMPORT_CALLS,
  ...INTEGRATION_CALLS,
  ...MAP_CALLS,
  ...PEOPLE_CALLS,
  ...PLANNING_CALLS,
  ...REPORT_CALLS,
  ...TASK_CALLS,
  ...TRACKING_CALLS,
};

export const validCall = async (scene: Scene, route: string): Promise<Call> =>
  VALID_CALLS[route]?.(scene) ?? {};
