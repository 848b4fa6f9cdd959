// What a driver is asked before starting a stop out of its turn.
import {
  formatDate,
  isOpen,
  loadedAtDepot,
  t,
  type Route,
  type Task,
} from '@vanward/shared';
import { hasNoGoods } from '../../../store/driver/nextTask';
import { reloadBefore } from './useMyDay';

function goodsMissing(task: Task, tasks: Task[], routes: Route[]) {
  const pickup = tasks.find(({ id }) => id === task.pickupId);
  if (hasNoGoods(task, pickup))
    return t('Its pickup was not made, so there may be nothing to deliver.');
  if (pickup && isOpen(pickup.state))
    return t('Its goods are still to be picked up at {address}.', {
      address: pickup.address,
    });
  const route = routes.find(({ date }) => date === task.date);
  return reloadBefore(task, tasks, route) &&
    loadedAtDepot([task], tasks).length > 0
    ? t('It comes after a reload that you have not confirmed.')
    : null;
}

export function startQuestion(
  task: Task,
  tasks: Task[],
  routes: Route[],
  today: string
) {
  if (task.date > today)
    return {
      title: t('Start tomorrow’s stop?'),
      message: t(
        '{task} is planned for {date}. Dispatch and the client will see that you are on your way.',
        { task: task.title, date: formatDate(task.date) }
      ),
      confirmLabel: t('Start today'),
    };
  const message = goodsMissing(task, tasks, routes);
  if (!message) return null;
  return {
    title: t('Start without the goods?'),
    message,
    confirmLabel: t('Start anyway'),
  };
}
