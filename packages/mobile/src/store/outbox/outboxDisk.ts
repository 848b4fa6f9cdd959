// The outbox on disk. With a key for each entry, no write touches another's work, whichever tab makes it.
import { z } from 'zod';
import type { Device } from '../../device/types';
import { selectMember, selectServerUrl } from '../session/sessionSlice';
import type { RootState } from '../types';
import type { OutboxEntry } from './entries';

export type OutboxList = 'work' | 'points';

const FORMAT = 1;

const envelopeSchema = z.looseObject({
  id: z.string(),
  kind: z.string(),
  order: z.number(),
});

/** Names the outbox of the signed-in member on their server. */
export function selectOutboxOwner(state: RootState) {
  const [member, serverUrl] = [selectMember(state), selectServerUrl(state)];
  return member && serverUrl
    ? `outbox/${FORMAT}/${encodeURIComponent(serverUrl)}/${member.id}`
    : null;
}

const listOf = ({ kind }: OutboxEntry): OutboxList =>
  kind === 'point' ? 'points' : 'work';

function decode(text: string) {
  try {
    return envelopeSchema.parse(JSON.parse(text)) as unknown as OutboxEntry;
  } catch {
    return null;
  }
}

export function outboxDisk({ storage, files }: Device, owner: string) {
  const prefixOf = (list: OutboxList) => `${owner}/${list}/`;
  const keyOf = (entry: OutboxEntry) => prefixOf(listOf(entry)) + entry.id;

  return {
    write: (entry: OutboxEntry) =>
      storage.setItem(keyOf(entry), JSON.stringify(entry)),

    async remove(entry: OutboxEntry) {
      await storage.removeItem(keyOf(entry));
      if ('file' in entry) await files.remove(entry.file.name);
    },

    /** A damaged entry is counted, and left where it is. */
    async read(list: OutboxList, knownIds: Set<string>) {
      const prefix = prefixOf(list);
      const keys = (await storage.keys(prefix)).filter(
        key => !knownIds.has(key.slice(prefix.length))
      );
      const texts = await Promise.all(keys.map(key => storage.getItem(key)));
      const found = texts.filter(text => text !== null).map(decode);
      const entries = found.filter(entry => entry !== null);
      return { entries, damaged: found.length - entries.length };
    },
  };
}
