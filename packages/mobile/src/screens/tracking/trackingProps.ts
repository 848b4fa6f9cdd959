// What each part of the client's page is given.
import type { Tracking } from '@vanward/shared';

export interface TrackingProps {
  token: string;
  tracking: Tracking;
}
