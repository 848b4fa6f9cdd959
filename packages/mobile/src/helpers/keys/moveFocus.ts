// Moves the focus through a group's controls with the arrow keys. Only a browser sends them.
import type { KeyboardEvent } from 'react';
import { ARROW_STEPS } from './arrowSteps';
import { SIDEWAYS_STEPS } from './sidewaysSteps';

/** Gives the control that it reached, if the key was one of `steps`. */
export function moveFocus(
  event: KeyboardEvent,
  selector: string,
  steps = { ...ARROW_STEPS, ...SIDEWAYS_STEPS }
) {
  const step = steps[event.key];
  if (!step || event.altKey || event.metaKey) return undefined;
  const controls = [
    ...event.currentTarget.querySelectorAll<HTMLElement>(selector),
  ];
  const index = controls.findIndex(control => control === event.target);
  if (index < 0) return undefined;
  event.preventDefault();
  const next = controls.at((index + step) % controls.length);
  next?.focus();
  return next;
}
