// Tells the browser, and so its screen reader, which language the page is in.
import { useLayoutEffect } from 'react';
import { useLocale } from '../src/hooks/useLocale';

export default function PageLanguage() {
  const locale = useLocale();
  useLayoutEffect(() => {
    document.documentElement.lang = locale;
  }, [locale]);
  return null;
}
