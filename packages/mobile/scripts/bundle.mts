// Makes both phones' release bundles, checks what is in them and compiles them with Hermes.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { unshippableSources } from './unshippableSources.mjs';

const HERMESC_BY_HOST: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

const workspace = path.resolve(import.meta.dirname, '..');
const repository = path.resolve(workspace, '../..');
const host = `${process.platform}-${process.arch}`;

const inPackage = (name: string, file: string) =>
  path.join(
    createRequire(import.meta.url).resolve(`${name}/package.json`),
    '..',
    file
  );

const run = (command: string, args: string[]) =>
  execFileSync(command, args, { cwd: workspace, stdio: 'inherit' });

function makeBundle(platform: string) {
  const folder = path.join(workspace, platform, 'build/bundle');
  const bundle = path.join(folder, 'main.jsbundle');
  mkdirSync(folder, { recursive: true });
  run(process.execPath, [
    inPackage('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in a store build, where Hermes does the optimising.
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${folder}`,
  ]);
  return bundle;
}

function checkSources(bundle: string) {
  const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')) as {
    sources: string[];
  };
  const strays = unshippableSources(sources, repository);
  if (strays.length > 0) {
    throw new Error(`A phone release must not hold:\n${strays.join('\n')}`);
  }
  console.log(
    `${sources.length} modules, none from dev/, tests or the browser app.`
  );
}

function compile(bundle: string) {
  const hermesc = HERMESC_BY_HOST[host];
  if (!hermesc)
    return console.warn(`Not compiled: Hermes has no compiler for ${host}.`);
  const bytecode = `${bundle}.hbc`;
  run(inPackage('hermes-compiler', `hermesc/${hermesc}`), [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bytecode}`,
    bundle,
  ]);
  const megabytes = (statSync(bytecode).size / 2 ** 20).toFixed(1);
  console.log(
    `Compiled ${path.relative(repository, bytecode)} (${megabytes} MB).`
  );
}

for (const platform of ['android', 'ios']) {
  const bundle = makeBundle(platform);
  checkSources(bundle);
  compile(bundle);
}
