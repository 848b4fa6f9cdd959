// The scheduler, which imports nothing else, so that the planner can use it too.
export type * from './types';
export { loadsAlong, peakOf } from './loads';
export { scheduleRoute } from './scheduleRoute';
export { lateFor, notBefore, serve, Slack, type Clock } from './Slack';
export { excess, latenessAt, serviceStart, timeRoute } from './timeRoute';
