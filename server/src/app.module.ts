import { type DynamicModule, Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { BugReportsModule } from './bugReports/bugReports.module';
import { CatalogModule } from './catalog/catalog.module';
import { getDataSourceOptions } from './database/dataSourceOptions';
import { HealthModule } from './health/health.module';
import { NewsModule } from './news/news.module';

// esbuild emits no decorator metadata, so every constructor parameter names what to inject.
@Module({ imports: [BugReportsModule, CatalogModule, HealthModule, NewsModule] })
export class AppModule {
  static forRoot(databaseUrl: string): DynamicModule {
    return {
      module: AppModule,
      imports: [TypeOrmModule.forRoot(getDataSourceOptions(databaseUrl))],
    };
  }
}
