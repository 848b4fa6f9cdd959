// What Hermes lacks: random values for ids, plurals, lists, names, weeks, and time zones that can be trusted. The order matters.
import 'react-native-get-random-values';
import './phoneZone';
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import '@formatjs/intl-listformat/polyfill-force.js';
import '@formatjs/intl-listformat/locale-data/en.js';
import '@formatjs/intl-displaynames/polyfill-force.js';
import '@formatjs/intl-displaynames/locale-data/en.js';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
import type { DateTimeFormat } from '@formatjs/intl-datetimeformat';
import { isTimeZone } from '@vanward/shared';
import { phoneZone } from './phoneZone';

if (isTimeZone(phoneZone)) {
  (
    Intl.DateTimeFormat as unknown as typeof DateTimeFormat
  ).__setDefaultTimeZone(phoneZone);
}
