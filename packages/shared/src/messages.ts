// Sentences that the server and the app must say alike.
import { t } from './i18n/translate';

export const MESSAGES = {
  taskChanged: () => t('This task changed; review and retry'),
  routeChanged: () => t('This route changed; review and retry'),
  finishCurrentTask: () => t('Finish your current task first'),
  notOptimised: () => t('Route could not be optimised'),
  offline: () => t('Offline – showing last data'),
  noTasks: () => t('No tasks for this date'),
  breakOutsideHours: () => t('The break must fit within the working hours'),
  typeNameToDelete: () => t('Type the organisation’s name to delete it'),
};
