import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import type { NewsItem } from '@spritefold/core';
import type { Repository } from 'typeorm';

import { NewsItemEntity } from './newsItem.entity';

@Injectable()
export class NewsService {
  constructor(
    @InjectRepository(NewsItemEntity) private readonly repository: Repository<NewsItemEntity>,
  ) {}

  /** Returns the newest item first. */
  async listItems(): Promise<NewsItem[]> {
    const entities = await this.repository.find({ order: { date: 'DESC', id: 'ASC' } });
    return entities.map(({ link, ...fields }) => ({ ...fields, link: link ?? undefined }));
  }
}
