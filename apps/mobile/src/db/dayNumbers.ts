/** The Julian day of 1970-01-01, from which the domain numbers its days. */
const DAY_ZERO = 2440587.5;

/** SQL for the day number of a date. Over years of days, SQLite is far quicker at it than dayjs. */
export function dayNumberSql(date: string): string {
  return `CAST(julianday(${date}) - ${DAY_ZERO} AS INTEGER)`;
}

export function dateSql(day: string): string {
  return `date(${day} + ${DAY_ZERO})`;
}
