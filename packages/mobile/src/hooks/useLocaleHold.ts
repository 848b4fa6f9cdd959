// Puts off a change of locale, such as one made on another device, while the user is in the middle of something.
import { useEffect } from 'react';
import { holdLocale } from '../helpers/localeHolds';

export function useLocaleHold(held: boolean) {
  useEffect(() => (held ? holdLocale() : undefined), [held]);
}
