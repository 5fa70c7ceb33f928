import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deviceFiles } from './files';

/** The mocked file system: the bytes of each file, or null for a directory, by URI. */
const mockEntries = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
      return mockEntries.has(this.uri);
    }
    get size() {
      return mockEntries.get(this.uri).length;
    }
    create() {
      if (this.exists) throw new Error(`${this.uri} already exists`);
      mockEntries.set(this.uri, null);
    }
    write(bytes) {
      mockEntries.set(this.uri, [...bytes]);
    }
    delete() {
      for (const uri of mockEntries.keys())
        if (uri.startsWith(this.uri)) mockEntries.delete(uri);
    }
  }
  return { Paths: { cache: 'file:///cache' }, File: Entry, Directory: Entry };
});

function sharePdf(name) {
  return deviceFiles.shareFile({
    name,
    mimeType: 'application/pdf',
    content: Uint8Array.of(1, 2, 3).buffer,
  });
}

beforeEach(() => mockEntries.clear());

describe('pickFile', () => {
  it('returns a file-system File under the name that the user sees', async () => {
    mockEntries.set('file:///cache/7f3a.pdf', [1, 2, 3]);
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ name: 'Detour.pdf', uri: 'file:///cache/7f3a.pdf' }],
    });

    const file = await deviceFiles.pickFile(['application/pdf']);

    expect(getDocumentAsync).toHaveBeenLastCalledWith({
      type: ['application/pdf'],
    });
    expect(file).toEqual({
      name: 'Detour.pdf',
      sizeBytes: 3,
      content: expect.any(File),
    });
  });

  it('returns null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceFiles.pickFile(['application/pdf'])).toBeNull();
  });
});

describe('shareFile', () => {
  it('writes the content and opens the share sheet with its type', async () => {
    await sharePdf('Detour.pdf');

    expect(mockEntries.get('file:///cache/shared/Detour.pdf')).toEqual([
      1, 2, 3,
    ]);
    expect(shareAsync).toHaveBeenLastCalledWith(
      'file:///cache/shared/Detour.pdf',
      { mimeType: 'application/pdf' },
    );
  });

  it('removes the file that was shared before', async () => {
    await sharePdf('First.pdf');

    await sharePdf('Second.pdf');

    expect([...mockEntries.keys()]).toEqual([
      'file:///cache/shared',
      'file:///cache/shared/Second.pdf',
    ]);
  });

  it('replaces the characters of a name that a path or URI reserves', async () => {
    await sharePdf('../Rig #2?.pdf');

    expect(shareAsync.mock.lastCall[0]).toBe(
      'file:///cache/shared/.._Rig _2_.pdf',
    );
  });
});
