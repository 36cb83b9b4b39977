import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { NewsController } from './news.controller';
import { NewsService } from './news.service';
import { NewsItemEntity } from './newsItem.entity';

@Module({
  imports: [TypeOrmModule.forFeature([NewsItemEntity])],
  controllers: [NewsController],
  providers: [NewsService],
})
export class NewsModule {}
