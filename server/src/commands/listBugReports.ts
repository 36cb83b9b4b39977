import { parseArgs } from 'node:util';

import { BugReportEntity } from '../bugReports/bugReport.entity';
import { BugReportsService } from '../bugReports/bugReports.service';
import { formatBugReport } from '../bugReports/formatBugReport';
import { loadEnvironment } from '../config/environment';
import { runWithDataSource } from '../database/connection';
import { runCommand } from './runCommand';

runCommand(async () => {
  const { values } = parseArgs({ options: { limit: { type: 'string', default: '50' } } });
  const limit = Number(values.limit);
  if (!Number.isSafeInteger(limit) || limit < 1) {
    throw new Error(`--limit "${values.limit}" is not a positive integer`);
  }

  const reports = await runWithDataSource(loadEnvironment().DATABASE_URL, (dataSource) =>
    new BugReportsService(dataSource.getRepository(BugReportEntity)).listReports(limit),
  );
  console.log(reports.map(formatBugReport).join('\n\n') || 'There are no bug reports.');
});
