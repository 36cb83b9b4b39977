import { Controller, Get, Header, Inject, NotFoundException, Param, Res } from '@nestjs/common';
import type { CatalogItem } from '@spritefold/core';
import type { Response } from 'express';

import { FILE_CACHE_CONTROL, LIST_CACHE_CONTROL } from '../cacheControl';
import { CatalogService } from './catalog.service';
import { SlugPipe } from './slug.pipe';

/** Unlike Nest's `StreamableFile`, Express's `send` sets an ETag and answers 304. */
function sendFile(response: Response, mimeType: string, bytes: Buffer | undefined): void {
  if (!bytes) throw new NotFoundException();
  response.type(mimeType).set('Cache-Control', FILE_CACHE_CONTROL).send(bytes);
}

@Controller()
export class CatalogController {
  constructor(@Inject(CatalogService) private readonly catalogService: CatalogService) {}

  @Get('catalog')
  @Header('Cache-Control', LIST_CACHE_CONTROL)
  listItems(): Promise<CatalogItem[]> {
    return this.catalogService.listItems();
  }

  @Get('catalog/:id/cover')
  async sendCover(@Param('id', SlugPipe) id: string, @Res() response: Response): Promise<void> {
    sendFile(response, 'image/png', await this.catalogService.findCoverImage(id));
  }

  @Get('packages/:packageKey')
  async sendPackage(
    @Param('packageKey', SlugPipe) packageKey: string,
    @Res() response: Response,
  ): Promise<void> {
    sendFile(response, 'application/zip', await this.catalogService.findPackageFile(packageKey));
  }
}
