// Appended to expo-sqlite's worker, which would do nothing until the app's first message.
// This has SQLite loaded and warm by then.

// WebAssembly is compiled as it first runs, so this runs what a start will, in memory.
const WARM_UP = `
  CREATE TABLE t (a TEXT PRIMARY KEY, b);
  CREATE INDEX i ON t (b) WHERE b IS NOT NULL;
  INSERT INTO t VALUES ('1', 2);
  SELECT json_group_array(json_object('a', json(a))) FROM (SELECT * FROM t WHERE b = 2 ORDER BY a)`;

const handleMessage = self.onmessage;
// The app numbers its messages and databases from 0, and ignores answers to any other.
const ask = (type, data) =>
  handleMessage({ data: { type, id: -1, data: { nativeDatabaseId: -1, ...data } } });

// Loading SQLite takes hold of the journal's files, which only the owner of this lock may do.
const warm = new Promise((resolve) => {
  navigator.locks.request('journal.db', { ifAvailable: true }, async (lock) => {
    self.postMessage({ holdsLock: lock !== null });
    if (!lock) return resolve();
    await ask('open', { databasePath: ':memory:', options: {} });
    await ask('exec', { source: WARM_UP });
    resolve();
    await new Promise(() => {});
  });
});

self.onmessage = (event) => warm.then(() => handleMessage(event));

// A full disk throws, which would unwind through SQLite in the middle of a commit. A short write
// is a failure that it rolls back from, and the cause then goes out with its error.
let diskError = null;
const { write } = self.FileSystemSyncAccessHandle.prototype;
self.FileSystemSyncAccessHandle.prototype.write = function (bytes, options) {
  try {
    return write.call(this, bytes, options);
  } catch (error) {
    diskError = error.name === 'QuotaExceededError' ? new Error('the disk is full') : error;
    return 0;
  }
};

const answer = self.postMessage.bind(self);
self.postMessage = (message) => {
  answer(message.error && diskError ? { ...message, error: diskError } : message);
  diskError = null;
};
