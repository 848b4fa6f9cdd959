// What every view is given: its filter, and the way from a figure to its tasks.
import type { AnalyticsFilter, VisitSelection } from '@vanward/shared';

/** What the selection leaves out is taken from the screen's filter. */
export type OpenTasks = (selection: Partial<VisitSelection>) => void;

export interface ViewProps {
  filter: AnalyticsFilter;
  onOpen: OpenTasks;
}
