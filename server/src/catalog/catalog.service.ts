import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import type { CatalogItem } from '@spritefold/core';
import type { Repository } from 'typeorm';

import { CatalogItemEntity } from './catalogItem.entity';

@Injectable()
export class CatalogService {
  constructor(
    @InjectRepository(CatalogItemEntity) private readonly repository: Repository<CatalogItemEntity>,
  ) {}

  listItems(): Promise<CatalogItem[]> {
    return this.repository.find({
      select: { id: true, title: true, level: true, kind: true, sizeBytes: true, packageKey: true },
      order: { sortIndex: 'ASC' },
    });
  }

  async findCoverImage(id: string): Promise<Buffer | undefined> {
    const entity = await this.repository.findOne({ select: { coverImage: true }, where: { id } });
    return entity?.coverImage;
  }

  async findPackageFile(packageKey: string): Promise<Buffer | undefined> {
    const entity = await this.repository.findOne({
      select: { packageFile: true },
      where: { packageKey },
    });
    return entity?.packageFile;
  }
}
