import { Controller, Get, Header, ServiceUnavailableException } from '@nestjs/common';
import { InjectDataSource } from '@nestjs/typeorm';
import type { DataSource } from 'typeorm';

@Controller('health')
export class HealthController {
  constructor(@InjectDataSource() private readonly dataSource: DataSource) {}

  @Get()
  @Header('Cache-Control', 'no-store')
  async getHealth(): Promise<{ status: 'ok' }> {
    await this.dataSource.query('SELECT 1').catch((cause: unknown) => {
      throw new ServiceUnavailableException('The database is unreachable', { cause });
    });
    return { status: 'ok' };
  }
}
