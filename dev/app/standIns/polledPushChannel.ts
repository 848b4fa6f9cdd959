// A push channel with no vendor: it reads the poll and raises a local notice for new work.
import type { Changes, Task } from '@vanward/shared';
import { createListeners } from '../../../packages/mobile/src/device/common/listeners';
import type {
  Notice,
  Notices,
  PushChannel,
} from '../../../packages/mobile/src/device/types';
import { pollChanges } from './pollChanges';

function noticeFor([first, ...others]: Task[]): Notice | null {
  if (!first) return null;
  const id = `assigned-${first.id}`;
  return others.length === 0
    ? {
        id,
        title: 'New task',
        body: `${first.title}, ${first.address}`,
        taskId: first.id,
      }
    : {
        id,
        title: `${others.length + 1} new tasks`,
        body: `${first.title} and ${others.length} more`,
      };
}

export function createPolledPushChannel(
  notices: Notices,
  onWholeList?: (changes: Changes) => void
): PushChannel {
  const messages = createListeners<Notice>();

  return {
    register(session) {
      const polling = new AbortController();
      let knownIds: Set<string> | null = null;

      void notices.requestPermission();
      void pollChanges(session, polling.signal, changes => {
        if (!changes.full) return;
        const isNew = ({ id, state }: Task) =>
          knownIds && !knownIds.has(id) && state === 'assigned';
        const notice = noticeFor(changes.tasks.filter(isNew));
        knownIds = new Set(changes.tasks.map(({ id }) => id));
        onWholeList?.(changes);
        if (!notice) return;
        void notices.show(notice);
        messages.emit(notice);
      });
      return Promise.resolve({
        deviceId: null,
        unregister: () => polling.abort(),
      });
    },

    onMessage: messages.add,
  };
}
