import { isISO8601, isObject, isString } from 'class-validator';

/** An element of the response to `GET /news`. */
export interface NewsItem {
  id: string;
  /** `YYYY-MM-DD`. */
  date: string;
  title: string;
  /** Plain text. An empty line separates paragraphs. */
  body: string;
  link?: string;
}

function isCalendarDate(value: unknown): boolean {
  return isString(value) && /^\d{4}-\d\d-\d\d$/.test(value) && isISO8601(value, { strict: true });
}

export function isNewsItem(value: unknown): value is NewsItem {
  return (
    isObject<Record<keyof NewsItem, unknown>>(value) &&
    [value.id, value.title, value.body].every(isString) &&
    isCalendarDate(value.date) &&
    (value.link === undefined || isString(value.link))
  );
}
