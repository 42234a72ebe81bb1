// Follows react-native-mmkv's HybridMMKV.cpp and MMKV 2.4's MMKV_IO.cpp, with characters for bytes.

const PAGE_SIZE = 4096;

export const mmkvState = {
  /** By id. They outlive the app, as files do. */
  files: new Map<string, FakeMmkvFile>(),
  /** While true, no file has room for an append. */
  isDiskFull: false,
};

beforeEach(() => {
  mmkvState.files.clear();
  mmkvState.isDiskFull = false;
});

/** An append-only log of entries, in a file that doubles when the log reaches its end. */
class FakeMmkvFile {
  readonly values = new Map<string, string>();
  /** Everything in the file, including what lies behind the end of the log. */
  content = '\0'.repeat(PAGE_SIZE);
  private logLength = 0;

  constructor(readonly configuration: { id: string; path?: string }) {}

  get length() {
    return this.values.size;
  }

  checkContentChanged() {}

  getString(key: string) {
    return this.values.get(key);
  }

  contains(key: string) {
    return this.values.has(key);
  }

  getAllKeys() {
    return [...this.values.keys()];
  }

  set(key: string, value: string) {
    if (!this.appendEntry(key, value)) {
      throw new Error(`Failed to set value for key "${key}"!`);
    }
  }

  remove(key: string) {
    return this.values.has(key) && this.appendEntry(key, undefined);
  }

  /** Ignores failed writes, and counts them as imported. */
  importAllFrom(source: FakeMmkvFile) {
    source.values.forEach((value, key) => this.appendEntry(key, value));
    return source.length;
  }

  /** Truncates the file to one page, and does not overwrite that page. */
  clearAll() {
    this.values.clear();
    this.logLength = 0;
    this.content = this.content.slice(0, PAGE_SIZE);
  }

  /** Moves the live entries to the front and halves the file while they fit. Overwrites no more. */
  trim() {
    if (this.content.length === PAGE_SIZE) {
      return;
    }
    this.logLength = 0;
    this.appendText([...this.values].flat().join(''));
    while (this.content.length > Math.max(PAGE_SIZE, 2 * this.logLength)) {
      this.content = this.content.slice(0, this.content.length / 2);
    }
  }

  /** An undefined `value` is a removal, which needs space too. */
  appendEntry(key: string, value: string | undefined) {
    if (mmkvState.isDiskFull) {
      return false;
    }
    this.appendText(key + (value ?? ''));
    if (value === undefined) {
      this.values.delete(key);
    } else {
      this.values.set(key, value);
    }
    return true;
  }

  private appendText(text: string) {
    const endIndex = this.logLength + text.length;
    while (this.content.length <= endIndex) {
      this.content += '\0'.repeat(this.content.length);
    }
    this.content = this.content.slice(0, this.logLength) + text + this.content.slice(endIndex);
    this.logLength = endIndex;
  }
}

export const mmkvFactory = {
  initializeMMKV() {},
  createMMKV(configuration: FakeMmkvFile['configuration']) {
    const file = mmkvState.files.get(configuration.id) ?? new FakeMmkvFile(configuration);
    mmkvState.files.set(configuration.id, file);
    return file;
  },
  existsMMKV: (id: string) => mmkvState.files.has(id),
  deleteMMKV: (id: string) => mmkvState.files.delete(id),
};
