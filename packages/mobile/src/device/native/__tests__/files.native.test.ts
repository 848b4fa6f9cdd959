// Files, transfers and pickers, against the result shapes of their libraries.
import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import * as disk from 'node:fs';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { files } from '../files';
import { pathOf, toPath, toUri } from '../files/disk';
import { pickers } from '../pickers';
import BlobUtil, { answerNext, root } from './blobUtilOnDisk';

jest.mock('react-native-blob-util', () =>
  jest.requireActual('./blobUtilOnDisk')
);
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock')
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocuments: jest.fn(),
  types: {},
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));

const url = 'https://vanward.example/api/files/1';
const backedOut = { code: 'OPERATION_CANCELED' };
const contentOf = async name =>
  disk.readFileSync(toPath(await files.uri(name)), 'utf8');

function temporaryFile(name, content) {
  disk.writeFileSync(`${root}/${name}`, content);
  return toUri(`${root}/${name}`);
}

afterAll(() => disk.rmSync(root, { recursive: true }));

describe('stored files', () => {
  it('are saved, replaced, listed and removed by name', async () => {
    expect(await files.list('proof')).toEqual([]);
    await Promise.all(
      ['proof/a.png', 'proof/b.png'].map(name =>
        files.savePng(name, btoa('first'))
      )
    );
    await files.savePng('proof/a.png', btoa('second'));
    await files.remove('proof/b.png');
    await files.remove('proof/b.png');

    expect(await contentOf('proof/a.png')).toBe('second');
    expect(await files.list('proof')).toEqual(['proof/a.png']);
    await expect(files.uri('proof/b.png')).rejects.toMatchObject({
      code: 'missing',
    });
  });

  it('keep their old content when the disk is full', async () => {
    await files.savePng('full/a.png', btoa('kept'));
    BlobUtil.fs.writeFile.mockRejectedValueOnce(
      new Error('write failed: ENOSPC (No space left on device)')
    );
    await expect(
      files.savePng('full/a.png', btoa('lost'))
    ).rejects.toMatchObject({ code: 'disk-full' });
    expect(await contentOf('full/a.png')).toBe('kept');
  });
});

describe('a download', () => {
  it('is kept when whole, and reports progress', async () => {
    const onProgress = jest.fn();
    answerNext({ body: '%PDF', headers: { 'Content-Length': '4' } });
    await files.download({ url, name: 'documents/a.pdf', onProgress });
    expect(await contentOf('documents/a.pdf')).toBe('%PDF');
    expect(onProgress).toHaveBeenCalledWith(0.25);
  });

  it.each([
    [
      { code: 'refused', status: 404 },
      { status: 404, body: '{"error":{}}' },
    ],
    [
      { code: 'incomplete' },
      { body: '%PDF', headers: { 'content-length': '9000' } },
    ],
    [{ code: 'network' }, new Error('Download interrupted.')],
  ])('leaves nothing behind on %j', async (fault, answer) => {
    answerNext(answer);
    await expect(
      files.download({ url, name: 'broken/a.pdf' })
    ).rejects.toMatchObject(fault);
    expect(disk.readdirSync(pathOf('broken'))).toEqual([]);
  });

  it('names a full disk as the cause of an interruption', async () => {
    answerNext(new Error('Download interrupted.'));
    BlobUtil.fs.df.mockResolvedValueOnce(
      Platform.OS === 'ios' ? { free: 4096 } : { internal_free: '4096' }
    );
    await expect(
      files.download({ url, name: 'broken/a.pdf' })
    ).rejects.toMatchObject({ code: 'disk-full' });
  });

  it('of an export may be backed out of', async () => {
    answerNext({ body: 'a,b' });
    saveDocuments.mockRejectedValueOnce(backedOut);
    await files.handOver({ url, fileName: 'tasks 7/1.csv', mime: 'text/csv' });
    expect(saveDocuments.mock.calls[0][0].fileName).toBe('tasks 7-1.csv');
  });
});

describe('an upload', () => {
  it('sends its fields first and gives back a refusal as it came', async () => {
    const file = {
      uri: temporaryFile('note.pdf', '%PDF'),
      fileName: '12" pipe.pdf',
      mime: 'application/pdf',
    };
    answerNext({ status: 413, body: '{"error":{"code":"too_large"}}' });
    expect(await files.upload({ url, file, fields: { id: '7' } })).toEqual({
      status: 413,
      body: { error: { code: 'too_large' } },
    });
    expect(BlobUtil.fetch.mock.calls[0][3]).toMatchObject([
      { name: 'id', data: '7' },
      { name: 'file', filename: '12_ pipe.pdf' },
    ]);
  });

  it('never sends a missing file', async () => {
    await expect(
      files.upload({ url, file: { name: 'gone.png', mime: 'image/png' } })
    ).rejects.toMatchObject({ code: 'missing' });
    expect(BlobUtil.fetch).not.toHaveBeenCalled();
  });
});

describe('pickers', () => {
  const lent = {
    uri: 'content://downloads/7',
    name: null,
    type: null,
    size: null,
    hasRequestedType: false,
  };

  it('copy and measure a document that comes with no details', async () => {
    const localUri = temporaryFile('100% sure.pdf', '%PDF-');
    pick.mockResolvedValueOnce([lent]);
    keepLocalCopy.mockResolvedValueOnce([
      { status: 'success', sourceUri: lent.uri, localUri },
    ]);
    const {
      files: [file],
    } = await pickers.documents();
    expect(file).toMatchObject({ fileName: 'Document', sizeBytes: 5 });

    await files.savePicked('kept/a.pdf', file);
    expect(await contentOf('kept/a.pdf')).toBe('%PDF-');
  });

  it('explain a failed copy and a wrong type', async () => {
    pick
      .mockResolvedValueOnce([lent])
      .mockResolvedValueOnce([{ ...lent, type: 'video/mp4' }]);
    keepLocalCopy.mockResolvedValueOnce([
      { status: 'error', sourceUri: lent.uri, copyError: 'ENOSPC' },
    ]);
    expect((await pickers.documents()).message).toMatch('out of storage');
    expect((await pickers.spreadsheet()).message).toBe(
      'Choose a CSV or Excel file.'
    );
  });

  it('offer only the pictures that the server takes', async () => {
    pick.mockRejectedValueOnce(backedOut);
    await pickers.documents();
    expect(pick.mock.calls[0][0].type.slice(1).join()).toMatch(
      /^[^,]*jpeg,[^,]*png,[^,]*webp$/
    );
  });

  it('keep the photos beside one that has vanished', async () => {
    launchImageLibrary.mockResolvedValueOnce({
      assets: [
        { uri: toUri(`${root}/gone.jpg`), fileName: 'gone.jpg' },
        { uri: temporaryFile('b.jpg', 'jpeg'), fileName: 'b.jpg' },
      ],
    });
    expect(await pickers.images()).toMatchObject({
      files: [{ fileName: 'b.jpg' }],
      leftOut: [expect.stringContaining('gone.jpg')],
    });
  });

  it('report backing out as a result', async () => {
    pick.mockRejectedValueOnce(backedOut);
    launchImageLibrary.mockResolvedValueOnce({ didCancel: true });
    expect(await pickers.documents()).toEqual({ status: 'cancelled' });
    expect(await pickers.images()).toEqual({ status: 'cancelled' });
  });

  it('give a photo as real JPEG', async () => {
    launchCamera.mockResolvedValueOnce({
      assets: [
        {
          uri: temporaryFile('a.jpg', 'jpeg'),
          type: 'image/jpg',
          fileName: 'a.jpg',
        },
      ],
    });
    expect((await pickers.camera()).files).toMatchObject([
      { mime: 'image/jpeg', sizeBytes: 4 },
    ]);
    expect(launchCamera.mock.calls[0][0].quality).toBeLessThan(1);
  });

  it('report a refused or absent camera', async () => {
    if (Platform.OS === 'ios') request.mockResolvedValueOnce('blocked');
    else launchCamera.mockResolvedValueOnce({ errorCode: 'permission' });
    launchCamera.mockResolvedValueOnce({ errorCode: 'camera_unavailable' });
    expect((await pickers.camera()).status).toBe('denied');
    expect((await pickers.camera()).status).toBe('failed');
  });
});
