// react-native-blob-util's file calls on a real temporary folder, as strict as on iOS.
import * as disk from 'node:fs';
import { tmpdir } from 'node:os';

export const root = disk.mkdtempSync(`${tmpdir()}/vanward phone `);

// Android reports sizes as text.
const stat = path => ({
  size: String(disk.statSync(path).size),
  type: disk.statSync(path).isFile() ? 'file' : 'directory',
});

const BlobUtil = {
  fetch: jest.fn(),
  config: ({ path }) => ({
    fetch: (method, url, headers) =>
      BlobUtil.fetch(method, url, headers, null, path),
  }),
  wrap: path => `ReactNativeBlobUtil-file://${path}`,
  fs: {
    dirs: { DocumentDir: `${root}/Documents`, CacheDir: root },
    exists: async path => disk.existsSync(path),
    isDir: async path =>
      disk.existsSync(path) && stat(path).type === 'directory',
    stat: async path => stat(path),
    lstat: async path =>
      disk
        .readdirSync(path)
        .map(filename => ({ filename, ...stat(`${path}/${filename}`) })),
    unlink: async path => disk.rmSync(path),
    cp: async (from, to) =>
      disk.copyFileSync(from, to, disk.constants.COPYFILE_EXCL),
    writeFile: jest.fn(async (path, data, encoding) =>
      disk.writeFileSync(path, data, encoding)
    ),
    df: jest.fn(async () => ({ free: 2 ** 30 })),
    async mkdir(path) {
      if (disk.existsSync(path)) throw new Error('EEXIST');
      disk.mkdirSync(path, { recursive: true });
    },
    async mv(from, to) {
      if (disk.existsSync(to))
        throw new Error('An item with the same name already exists.');
      disk.renameSync(from, to);
    },
  },
};
export default BlobUtil;

/** The next transfer gets this answer, or fails with this error. */
export function answerNext(answer) {
  BlobUtil.fetch.mockImplementationOnce(
    (_method, _url, _headers, _parts, path) => {
      const task = new Promise((resolve, reject) => {
        if (answer instanceof Error) return reject(answer);
        const { status = 200, headers = {}, body } = answer;
        if (path) disk.writeFileSync(path, body);
        resolve({ info: () => ({ status, headers }), text: () => body });
      });
      const progress = report => {
        report(1, 4);
        return task;
      };
      return Object.assign(task, { progress, uploadProgress: progress });
    }
  );
}
