// Carries the theme to what the browser draws itself: scroll bars, focus rings and its own bars.
import { useLayoutEffect } from 'react';
import { useTheme } from '../src/theme/useTheme';

export default function PageTheme() {
  const { dark, colours } = useTheme();
  useLayoutEffect(() => {
    const { style } = document.documentElement;
    style.colorScheme = dark ? 'dark' : 'light';
    style.setProperty('--page', colours.page);
    style.setProperty('--focus', colours.link);
  }, [dark, colours]);
  return <meta name="theme-color" content={colours.page} />;
}
