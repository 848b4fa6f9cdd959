// What of the shift slice is kept on disk, and how an earlier release's copy is read.
import { createMigrate, type PersistedState } from 'redux-persist';

interface FirstVersion {
  batteryExplained: boolean;
  resting: boolean;
  news: string[];
}

function toSecondVersion(stored: PersistedState) {
  const { resting, news, ...kept } = stored as PersistedState & FirstVersion;
  return {
    ...kept,
    paused: resting,
    // The explanation was accepted only by starting a shift on this device.
    sharingAgreed: kept.batteryExplained,
    unreadChanges: news.map(text => ({ key: text, text, heardAt: Date.now() })),
  };
}

export const SHIFT_PERSISTENCE = {
  version: 2,
  blacklist: ['permission', 'lastFix', 'noPosition'],
  migrate: createMigrate({ 2: toSecondVersion }),
};
