import { Controller, Get, Header, Inject } from '@nestjs/common';
import type { NewsItem } from '@spritefold/core';

import { LIST_CACHE_CONTROL } from '../cacheControl';
import { NewsService } from './news.service';

@Controller('news')
export class NewsController {
  constructor(@Inject(NewsService) private readonly newsService: NewsService) {}

  @Get()
  @Header('Cache-Control', LIST_CACHE_CONTROL)
  listItems(): Promise<NewsItem[]> {
    return this.newsService.listItems();
  }
}
