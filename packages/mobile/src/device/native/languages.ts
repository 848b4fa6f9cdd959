// The languages chosen in the phone's settings, with any choice for this app first.
import { getLocales } from 'react-native-localize';

export const languages = () =>
  getLocales().map(({ languageTag }) => languageTag);
