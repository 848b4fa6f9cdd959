// The locale in force. Screens are mounted anew when it changes, so only what lies around them needs this.
import { useAppSelector } from '../store/hooks';
import { selectLocale } from '../store/locale/localeSlice';

export const useLocale = () => useAppSelector(selectLocale);
