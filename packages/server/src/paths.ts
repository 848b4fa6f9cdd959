// Folders that ship beside the server. This file and the built bundle both sit one level below the package.
import { fileURLToPath } from 'node:url';

const fromPackage = (path: string) =>
  fileURLToPath(new URL(`../${path}`, import.meta.url));

export const MIGRATIONS_DIR = fromPackage('migrations');
export const WEB_APP_DIR = fromPackage('../mobile/dist/web');
