// The layers above hold a journal and hand it to use cases, without importing storage.
export { openJournal, type Journal } from '@/db/journal';
export { NewerDatabaseError } from '@/db/migrate';
