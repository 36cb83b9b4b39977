import { format, isSameYear, parseISO } from 'date-fns';

/** Returns "8 January" or "18 December 2026" for a `YYYY-MM-DD` date, in any time zone. */
export function formatNewsDate(isoDate: string, now = Date.now()): string {
  const date = parseISO(isoDate);
  return format(date, isSameYear(date, now) ? 'd MMMM' : 'd MMMM yyyy');
}

export function splitParagraphs(body: string): string[] {
  return body.split(/\n\s*\n/);
}
