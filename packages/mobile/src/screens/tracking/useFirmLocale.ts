// Has a client's page speak the firm's language.
import type { Locale } from '@vanward/shared';
import { useEffect, useState } from 'react';
import { useDevice } from '../../device/DeviceProvider';
import { useLocale } from '../../hooks/useLocale';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  clientLocale,
  clientPageRead,
  selectMissingLocale,
} from '../../store/locale/localeSlice';

/** Takes nothing until the link is read. False while the page would show in a language that is about to change. */
export function useFirmLocale(firmLocale: Locale | null | undefined) {
  const dispatch = useAppDispatch();
  const device = useDevice();
  const settled = [useLocale(), useAppSelector(selectMissingLocale)];
  const [ready, setReady] = useState(false);
  const known = firmLocale !== undefined;

  useEffect(() => {
    if (known) dispatch(clientPageRead(firmLocale));
  }, [dispatch, firmLocale, known]);
  if (!ready && known && settled.includes(clientLocale(firmLocale, device)))
    setReady(true);
  return ready;
}
