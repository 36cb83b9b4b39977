import { BYTES_PER_MEGABYTE, type Size } from '@spritefold/core';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { subDays } from 'date-fns/subDays';
import { filesize } from 'filesize';

const MILLISECONDS_PER_MINUTE = 60_000;

export function formatFileSize(sizeBytes: number): string {
  const isUnderMegabyte = sizeBytes < BYTES_PER_MEGABYTE;
  return filesize(sizeBytes, { standard: 'jedec', round: isUnderMegabyte ? 0 : 1 });
}

export function formatSize({ width, height }: Size): string {
  return `${width} × ${height}`;
}

/** Returns "just now", "5 minutes ago", "yesterday", "3 Jan" or "28 Dec 2026". */
export function formatPastDate(timestamp: number, now = Date.now()): string {
  if (now - timestamp < MILLISECONDS_PER_MINUTE) return 'just now';
  if (isSameDay(timestamp, now)) return formatDistanceStrict(timestamp, now, { addSuffix: true });
  if (isSameDay(timestamp, subDays(now, 1))) return 'yesterday';
  return format(timestamp, isSameYear(timestamp, now) ? 'd MMM' : 'd MMM yyyy');
}

/** Returns "1 instance" or "10,000 instances". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count.toLocaleString('en-US')} ${singularNoun}${count === 1 ? '' : 's'}`;
}

export function formatLineCount(code: string): string {
  return formatCount(code.split('\n').length, 'line');
}

export function formatPercentage(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
