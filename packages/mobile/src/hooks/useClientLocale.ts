// The locale of the firm's messages to its clients, which need not be the member's own.
import { DEFAULT_LOCALE, type Locale } from '@vanward/shared';
import { useEffect, useState } from 'react';
import { useDevice } from '../device/DeviceProvider';
import { loadLocale } from '../store/locale/loadLocale';
import { useOrganisation } from './useMembership';

/** Null while its language loads, and English if that cannot be had. */
export function useClientLocale() {
  const device = useDevice();
  const wanted = useOrganisation().locale ?? DEFAULT_LOCALE;
  const [locale, setLocale] = useState<Locale | null>(null);
  useEffect(() => {
    let isWanted = true;
    void loadLocale(wanted, device).then(loaded => {
      if (isWanted) setLocale(loaded ? wanted : DEFAULT_LOCALE);
    });
    return () => {
      isWanted = false;
    };
  }, [wanted, device]);
  return locale;
}
