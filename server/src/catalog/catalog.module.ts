import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { CatalogController } from './catalog.controller';
import { CatalogService } from './catalog.service';
import { CatalogItemEntity } from './catalogItem.entity';

@Module({
  imports: [TypeOrmModule.forFeature([CatalogItemEntity])],
  controllers: [CatalogController],
  providers: [CatalogService],
})
export class CatalogModule {}
