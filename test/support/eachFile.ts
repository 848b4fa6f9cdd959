// Runs before each of Vitest's files. They share their modules, so an app's store may have left its locale in force.
import { DEFAULT_LOCALE, setLocale } from '@vanward/shared';

setLocale(DEFAULT_LOCALE);
