export { readWrittenDates as readJournaledDates } from './writtenDays';
