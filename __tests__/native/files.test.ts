import { exists, moveFile, readFile, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { pick, type DocumentPickerResponse } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import { files } from '@/native/files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readFile: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  pick: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'iVBORw0KGgo=' }));
jest.mock('uuid', () => ({ v4: () => 'unique-id' }));

function setPickedUri(uri: string): void {
  const response = { uri, name: 'my journal.json', size: 2048 } as DocumentPickerResponse;
  jest.mocked(pick).mockResolvedValue([response]);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(Share.open).mockResolvedValue({ success: true, message: '' });
  jest.mocked(readFile).mockImplementation(async (path) => `content of ${path}`);
});

describe('sharing', () => {
  it('shares JSON as a file in the cache', async () => {
    expect(await files.shareJson('journal.json', '{}')).toBe(true);

    expect(writeFile).toHaveBeenCalledWith('/cache/temporary/journal.json', '{}', 'utf8');
    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/temporary/journal.json',
      type: 'application/json',
      failOnCancel: false,
    });
  });

  it('shares a view as a PNG file in the cache', async () => {
    await files.shareViewImage('match.png', { current: null });

    expect(writeFile).toHaveBeenCalledWith('/cache/temporary/match.png', 'iVBORw0KGgo=', 'base64');
    expect(Share.open).toHaveBeenCalledWith(
      expect.objectContaining({ url: 'file:///cache/temporary/match.png', type: 'image/png' }),
    );
  });

  it('percent-encodes the file name in the URL', async () => {
    await files.shareJson('Müller #1.json', '{}');

    expect(jest.mocked(Share.open).mock.lastCall?.[0].url).toBe(
      'file:///cache/temporary/M%C3%BCller%20%231.json',
    );
  });

  it('resolves to false when the share sheet is dismissed', async () => {
    jest.mocked(Share.open).mockResolvedValue({ success: false, message: 'CANCELED' });

    expect(await files.shareJson('journal.json', '{}')).toBe(false);
  });

  it('does not open the share sheet after a failed write', async () => {
    jest.mocked(writeFile).mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(files.shareJson('journal.json', '{}')).rejects.toThrow('ENOSPC');
    expect(Share.open).not.toHaveBeenCalled();
  });
});

describe('picking', () => {
  it('reports the name and size without reading the file', async () => {
    setPickedUri('file:///inbox/journal.json');

    expect(await files.pickFile()).toMatchObject({ name: 'my journal.json', sizeBytes: 2048 });
    expect(readFile).not.toHaveBeenCalled();
  });

  it('moves the imported copy into the cache on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    setPickedUri('file:///inbox/my%20journal.json');

    const file = await files.pickFile();

    expect(moveFile).toHaveBeenCalledWith(
      'file:///inbox/my journal.json',
      '/cache/temporary/unique-id',
    );
    expect(await file?.readText()).toBe('content of /cache/temporary/unique-id');
  });

  it('reads the original without moving it on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    setPickedUri('content://downloads/msf%3A12');

    const file = await files.pickFile();

    expect(moveFile).not.toHaveBeenCalled();
    expect(await file?.readText()).toBe('content of content://downloads/msf%3A12');
  });

  it('resolves to undefined when the picker is canceled', async () => {
    jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await files.pickFile()).toBeUndefined();
  });

  it('rejects with any other picker error', async () => {
    jest.mocked(pick).mockRejectedValue({ code: 'NULL_PRESENTER' });

    await expect(files.pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });
});

describe('deleting temporary files', () => {
  it('deletes only its own directory of the cache', async () => {
    jest.mocked(exists).mockResolvedValue(true);

    await files.deleteTemporaryFiles();

    expect(jest.mocked(unlink).mock.calls).toEqual([['/cache/temporary']]);
  });

  it('does nothing when the directory is absent', async () => {
    jest.mocked(exists).mockResolvedValue(false);

    await files.deleteTemporaryFiles();

    expect(unlink).not.toHaveBeenCalled();
  });
});
