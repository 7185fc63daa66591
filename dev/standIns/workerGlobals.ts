// Babel rewrites import.meta.url to this global, which workers lack. Import this first.
Object.assign(globalThis, { __ExpoImportMetaRegistry: { url: self.location.href } });
