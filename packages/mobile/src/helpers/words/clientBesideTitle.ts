// The client's name, where a task's title does not already give it.
import type { Task } from '@vanward/shared';

export const clientBesideTitle = ({ title, clientName }: Task) =>
  clientName && !title.includes(clientName) ? clientName : null;
