import { Module } from '@nestjs/common';
import { hours, ThrottlerModule } from '@nestjs/throttler';
import { TypeOrmModule } from '@nestjs/typeorm';

import { BugReportEntity } from './bugReport.entity';
import { BugReportsController } from './bugReports.controller';
import { BugReportsService } from './bugReports.service';

/** Counted per client address and per server process. */
export const MAX_SUBMISSIONS_PER_HOUR = 10;

@Module({
  imports: [
    TypeOrmModule.forFeature([BugReportEntity]),
    ThrottlerModule.forRoot([{ ttl: hours(1), limit: MAX_SUBMISSIONS_PER_HOUR }]),
  ],
  controllers: [BugReportsController],
  providers: [BugReportsService],
})
export class BugReportsModule {}
