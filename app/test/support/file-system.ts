/** A stand-in for expo-file-system, after its types: `jest.mock` it with this module. */
export const disk = new Map<string, number>();
export const calls = {
  upload: jest.fn(),
  download: jest.fn(),
  canPreview: jest.fn(),
  preview: jest.fn(),
};

export const Paths = { document: 'file:///documents', cache: 'file:///cache' };
export const UploadType = { BINARY_CONTENT: 0, MULTIPART: 1 };

class Entry {
  uri: string;
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
  get held() {
    return [...disk.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }
  get exists() {
    return this.held.length > 0;
  }
  delete() {
    this.held.forEach((uri) => disk.delete(uri));
  }
}

export class Directory extends Entry {
  create() {}
}

export class File extends Entry {
  static async downloadFileAsync(url, to, options) {
    calls.download(url, options);
    disk.set(to.uri, 1);
  }
  get size() {
    return disk.get(this.uri) ?? 0;
  }
  async copy(to) {
    if (!this.exists) throw new Error('No such file');
    disk.set(to.uri, this.size);
  }
  upload = (url, options) => calls.upload(this.uri, url, options);
  canPreview = async () => calls.canPreview();
  preview = async (options) => calls.preview(this.uri, options);
}

afterEach(() => {
  disk.clear();
  Object.values(calls).forEach((call) => call.mockReset());
});
