// Keeps the wanted locale in force for as long as the store lives, with or without a screen.
import { DEFAULT_LOCALE, setLocale, type Locale } from '@vanward/shared';
import { backoffMs } from '../../helpers/backoff';
import { whenLocaleIsFree } from '../../helpers/localeHolds';
import { selectForeground, selectOffline } from '../connectionSlice';
import { selectAnyInHand } from '../driver/inHandSlice';
import { queryCache } from '../queryCache';
import { selectAccount } from '../session/sessionSlice';
import type { AppThunk } from '../types';
import { loadLocale } from './loadLocale';
import {
  localeMissed,
  localeSwitched,
  selectClientPage,
  selectLocale,
  wantedLocale,
} from './localeSlice';

const LONGEST_RETRY_MS = 30_000;

const LOOK_AGAIN_ON = [
  selectAccount,
  selectClientPage,
  selectForeground,
  selectOffline,
  selectAnyInHand,
];

const switchTo =
  (locale: Locale): AppThunk<void> =>
  (dispatch, getState) => {
    setLocale(locale);
    dispatch(localeSwitched(locale));
    // The server worded these for the last locale. A client's page came in its own.
    if (!selectClientPage(getState()))
      dispatch(queryCache.util.resetApiState());
  };

/** Resolves once the first locale is in force, which is English if the wanted one cannot be had. */
export const followLocale =
  (): AppThunk =>
  async (dispatch, getState, { device, listen }) => {
    const first = wantedLocale(getState(), device);
    const loaded = await loadLocale(first, device);
    listen({
      predicate: (action, state, before) =>
        localeSwitched.match(action) ||
        LOOK_AGAIN_ON.some(select => select(state) !== select(before)),
      async effect(_, { cancelActiveListeners, pause, delay }) {
        cancelActiveListeners();
        const locale = wantedLocale(getState(), device);
        if (locale === selectLocale(getState())) return;
        let failures = 0;
        while (!(await pause(loadLocale(locale, device)))) {
          failures += 1;
          dispatch(localeMissed(locale));
          await delay(backoffMs(failures, LONGEST_RETRY_MS));
        }
        await pause(whenLocaleIsFree());
        if (!selectAnyInHand(getState())) dispatch(switchTo(locale));
      },
    });
    dispatch(switchTo(loaded ? first : DEFAULT_LOCALE));
  };
