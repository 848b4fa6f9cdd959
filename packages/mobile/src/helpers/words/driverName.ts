// Whose a task is: a driver's, or Unassigned.
import { stateLabels, type Member } from '@vanward/shared';

export const driverName = (driver?: Member | null) =>
  driver?.name ?? stateLabels().unassigned;
