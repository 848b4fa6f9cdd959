// The production server, built into a folder of its own and run as an operator runs it.
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const runCommand = promisify(execFile);

export const inProject = (path: string) =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

const LINKED = [
  'package.json',
  'node_modules',
  'packages/region',
  'packages/server/node_modules',
  'packages/server/migrations',
  'packages/server/src',
];

/** Resolves once the server is ready, and rejects with its words if it stops first. */
async function startIn(
  folder: string,
  settings: Record<string, string>,
  [program = process.execPath, ...args] = [
    process.execPath,
    'packages/server/dist/server.js',
  ]
) {
  const { PATH, HOME, PGPASSWORD } = process.env;
  const child = spawn(program, args, {
    cwd: folder,
    // The port is announced at the info level.
    env: {
      PATH,
      HOME,
      PGPASSWORD,
      ...settings,
      LOG_LEVEL: settings.LOG_LEVEL === 'debug' ? 'debug' : 'info',
    },
  });
  const output: string[] = [];
  const exited = once(child, 'exit');
  createInterface(child.stderr).on('line', line => output.push(line));
  const { port, pid } = await new Promise<{ port: number; pid: number }>(
    (resolve, reject) => {
      child.on('close', () => reject(new Error(output.join('\n'))));
      createInterface(child.stdout).on('line', line => {
        output.push(line);
        if (line.includes('Vanward is ready')) resolve(JSON.parse(line));
      });
    }
  );
  return {
    url: `http://127.0.0.1:${port}`,
    pid,
    /** Every line that it has printed. */
    output,
    /** Gives the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0] as number | null;
    },
  };
}

/** The checkout's own build and `.env` file play no part, so several runs can share it. */
export async function buildRelease() {
  const folder = await mkdtemp(join(tmpdir(), 'vanward-release-'));
  const serverFolder = join(folder, 'packages/server');
  await mkdir(serverFolder, { recursive: true });
  for (const path of LINKED) await symlink(inProject(path), join(folder, path));
  await runCommand(
    process.execPath,
    ['--import', 'tsx', inProject('packages/server/build.ts')],
    { cwd: serverFolder }
  );
  return {
    folder,
    start: (settings: Record<string, string>, command?: [string, string]) =>
      startIn(folder, settings, command),
    remove: () => rm(folder, { recursive: true }),
  };
}
export type Release = Awaited<ReturnType<typeof buildRelease>>;
