// What the server is built from, and what every service is given.
import type { HistoryEntry } from '@vanward/shared';
import type { Log } from './config/log';
import type { Settings } from './config/settings';
import type { Write } from './db/bulk';
import type { OrgChange } from './db/changeOrg';
import type { Database } from './db/database';
import type { JobQueue } from './jobs/queue';
import type { FileStore } from './services/files/fileStore';
import type { Limits } from './services/limits';
import type { ChangeFeed } from './db/changeFeed';
import type { MailChannel, SmsChannel } from './services/mail/channels';
import type { Solver } from './services/planning/solving/Solver';
import type { Roads } from './services/roads/types';
import type { Turns } from './services/turns/turns';

export interface Clock {
  now(): Date;
}

/** Handed in by an entry point. */
export interface ServerParts {
  settings: Settings;
  log: Log;
  clock: Clock;
  db: Database;
  mail: MailChannel;
  sms?: SmsChannel;
  files: FileStore;
  roads: Roads;
  solver: Solver;
}

export interface ServerContext extends ServerParts {
  changes: ChangeFeed;
  jobs: JobQueue;
  limits: Limits;
  turns: Turns;
  /** Set on a copy of the context, it marks the changes that are made with that copy. */
  via?: HistoryEntry['via'];
  /** Set on a copy of the context, it makes a row of each change's result, to be written in that change. */
  keepResult?(change: OrgChange, result: unknown): Write | null;
  /** Settles once a new process plans at full speed. */
  warmedUp?: Promise<void>;
}
