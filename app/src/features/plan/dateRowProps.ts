/** All days are study days, as returned by `getStudyDay`. */
export interface DateRowProps {
  title: string;
  day: number | null;
  minDay: number;
  maxDay: number;
  /** A browser can also report null for an incomplete date, or a typed day outside the bounds. */
  onChange: (day: number | null) => void;
}
