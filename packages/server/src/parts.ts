// The real parts, opened from the settings. Other entry points replace those they need to.
import { openLog } from './config/log';
import { SetupError, type Settings } from './config/settings';
import type { ServerParts } from './context';
import { openDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { openFileStore } from './services/files/fileStore';
import { openSmtpChannel } from './services/mail/smtp';
import { Solver } from './services/planning/solving/Solver';
import { openRoads } from './services/roads/openRoads';

export async function openParts(settings: Settings): Promise<ServerParts> {
  const log = openLog(settings.LOG_LEVEL);
  const files = await openFileStore(settings.DATA_DIR).catch((error: Error) => {
    throw new SetupError(`DATA_DIR cannot be written: ${error.message}`);
  });
  const db = openDatabase(settings, log);
  await migrateDatabase(db);
  return {
    settings,
    log,
    db,
    files,
    roads: openRoads({ db, log, settings }),
    solver: new Solver(log),
    clock: { now: () => new Date() },
    mail: openSmtpChannel(settings.SMTP_URL, settings.MAIL_FROM),
  };
}
