// Finds the files in a bundle's source map that have no place in a phone release.
import path from 'node:path';

const SHIPPED = /(^|\/)node_modules\/|^packages\/(mobile|shared)\//;
const NOT_FOR_PHONES =
  /^packages\/(mobile\/(jest|web|src\/device\/browser)|\w+\/src\/(.+\/)?__tests__)\//;

export const unshippableSources = (sources: string[], repository: string) =>
  sources
    // Metro also lists snippets of its own, which have no path.
    .filter(source => path.isAbsolute(source))
    .map(source => path.relative(repository, source).replaceAll(path.sep, '/'))
    .filter(file => !SHIPPED.test(file) || NOT_FOR_PHONES.test(file));
