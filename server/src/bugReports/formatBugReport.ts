import type { BugReportEntity } from './bugReport.entity';

/** Returns a heading line, and below it the indented description. */
export function formatBugReport(report: BugReportEntity): string {
  const { id, createdAt, appVersion, device, email, description } = report;
  const heading = [`#${id}`, createdAt.toISOString(), appVersion, device, email]
    .filter(Boolean)
    .join(' | ');
  return `${heading}\n${description}`.replaceAll('\n', '\n    ');
}
