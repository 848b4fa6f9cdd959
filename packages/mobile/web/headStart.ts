// Runs while the rest of the app is still on its way, and gets ready what the first screen will need.
import { getStoredState } from 'redux-persist';
import { secrets } from '../src/device/browser/storage';
import { homeOf, isClientPage } from '../src/navigation/rootRoutes';
import type { SessionState } from '../src/store/session/sessionSlice';

/** The build lists each home's files in a template of that name. */
function preloadFiles(name: string) {
  const list = document.querySelector<HTMLTemplateElement>(`template#${name}`);
  if (list) document.head.append(list.content);
}

async function preloadHome() {
  const session = (await getStoredState({
    key: 'session',
    storage: secrets,
  })) as Partial<SessionState> | undefined;
  preloadFiles(homeOf(session?.account ?? null));
}

// If this fails, the app asks for the same files a moment later.
if (!isClientPage(location.pathname)) preloadHome().catch(() => undefined);

// The first formatter of a page is slow, as the browser then reads its locale data.
new Intl.DateTimeFormat().format();
