import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import type { Repository } from 'typeorm';

import { BugReportEntity } from './bugReport.entity';
import type { BugReportForm } from './bugReportForm';

@Injectable()
export class BugReportsService {
  constructor(
    @InjectRepository(BugReportEntity) private readonly repository: Repository<BugReportEntity>,
  ) {}

  async addReport(form: BugReportForm): Promise<void> {
    await this.repository.insert({ ...form });
  }

  /** Returns the `limit` newest reports, the newest first. */
  listReports(limit: number): Promise<BugReportEntity[]> {
    return this.repository.find({ order: { id: 'DESC' }, take: limit });
  }
}
