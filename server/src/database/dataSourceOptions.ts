import type { DataSourceOptions } from 'typeorm';

import { BugReportEntity } from '../bugReports/bugReport.entity';
import { CatalogItemEntity } from '../catalog/catalogItem.entity';
import { NewsItemEntity } from '../news/newsItem.entity';
import { CreateTables1799452800000 } from './migrations/1799452800000-CreateTables';

const CONNECT_TIMEOUT_MS = 5000;

export function getDataSourceOptions(databaseUrl: string): DataSourceOptions {
  return {
    type: 'postgres',
    url: databaseUrl,
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    entities: [BugReportEntity, CatalogItemEntity, NewsItemEntity],
    migrations: [CreateTables1799452800000],
  };
}
