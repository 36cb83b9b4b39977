import type { CatalogKind, CatalogLevel } from '@spritefold/core';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('catalog_items')
export class CatalogItemEntity {
  @PrimaryColumn('text')
  id!: string;

  @Column('integer', { name: 'sort_index' })
  sortIndex!: number;

  @Column('text')
  title!: string;

  @Column('text')
  level!: CatalogLevel;

  @Column('text')
  kind!: CatalogKind;

  @Column('integer', { name: 'size_bytes' })
  sizeBytes!: number;

  @Column('text', { name: 'package_key', unique: true })
  packageKey!: string;

  @Column('bytea', { name: 'package_file' })
  packageFile!: Buffer;

  /** A PNG file. */
  @Column('bytea', { name: 'cover_image' })
  coverImage!: Buffer;
}
