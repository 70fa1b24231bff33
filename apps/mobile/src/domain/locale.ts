export type Locale = {
  tag: string;
  decimalMark: string;
  /** Null leaves the choice to the locale. */
  uses24Hours: boolean | null;
  /** 0 is Sunday. */
  firstWeekday: number;
};
