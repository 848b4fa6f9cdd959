// Hand-offs to the maps app, the dialler, the clipboard and the share sheet.
import Clipboard from '@react-native-clipboard/clipboard';
import { Linking, Platform } from 'react-native';
import { directionsUrl } from '../common/linkUrls';
import type { Links } from '../types';

const openApp = (url: string) =>
  Linking.openURL(url).then(
    () => true,
    () => false
  );

export const links: Links = {
  navigate: destination =>
    openApp(directionsUrl(destination, Platform.OS === 'ios')),
  call: dialled => openApp(`tel:${dialled}`),

  copy(text) {
    Clipboard.setString(text);
    return Promise.resolve(true);
  },
};
