// Sentences that the server and the app must say alike.
export const MESSAGES = {
  taskChanged: 'This task changed; review and retry',
  routeChanged: 'This route changed; review and retry',
  finishCurrentTask: 'Finish your current task first',
  notOptimised: 'Route could not be optimised',
  offline: 'Offline – showing last data',
  noTasks: 'No tasks for this date',
  breakOutsideHours: 'The break must fit within the working hours',
  typeNameToDelete: 'Type the organisation’s name to delete it',
} as const;
