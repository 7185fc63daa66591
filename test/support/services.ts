import { createHash } from 'node:crypto';

/** Gives canned lines for any file. A page with no lines is a scan. */
function cannedPdfEngine(pages) {
  return {
    open: async () => ({ pageCount: pages.length }),
    getTextLines: async (page) => pages[page - 1].lines,
    getPageInfo: async (page) => pages[page - 1],
    prepare() {},
    close() {},
    renderPage: () => null,
  };
}

function recordingReporter() {
  const errors = [];
  return { errors, setEnabled() {}, captureError: (error) => void errors.push(error) };
}

/** A picked file holds the bytes that `sources` has for its URI, or else the URI itself. */
export function memoryFiles(sources = {}) {
  const files = new Map();
  return {
    copyIn: async (uri, path) => void files.set(path, sources[uri] ?? Buffer.from(uri)),
    size: async (path) => files.get(path)?.length,
    read: async (path, offset, length) => files.get(path).subarray(offset, offset + length),
    list: async () => [...files.keys()],
    remove: async (path) => void files.delete(path),
    clearPickerCopies: async () => {},
  };
}

export function testServices(repository, pages) {
  const preferences = new Map();
  const shared = [];
  return {
    openRepository: async () => repository,
    preferences: {
      getItem: async (key) => preferences.get(key) ?? null,
      setItem: async (key, value) => void preferences.set(key, value),
      removeItem: async (key) => void preferences.delete(key),
      getAllKeys: async () => [...preferences.keys()],
    },
    files: memoryFiles(),
    pickPdf: async () => ({ name: 'Harbor.pdf', uri: 'harbor' }),
    samplePdf: async () => ({ name: 'Sample.pdf', uri: 'sample' }),
    sha256: async (bytes) => createHash('sha256').update(bytes).digest(),
    pdf: cannedPdfEngine(pages),
    sharing: {
      shared,
      shareFile: async (name, type, bytes) =>
        void shared.push({ name: `${name}.${type}`, text: Buffer.from(bytes).toString() }),
      shareReport: async (name, text) => void shared.push({ name: `${name}.pdf`, text }),
      clearExports: async () => void shared.splice(0),
    },
    crash: recordingReporter(),
  };
}
