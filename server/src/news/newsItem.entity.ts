import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('news_items')
export class NewsItemEntity {
  @PrimaryColumn('text')
  id!: string;

  /** `YYYY-MM-DD`. */
  @Column('date')
  date!: string;

  @Column('text')
  title!: string;

  @Column('text')
  body!: string;

  @Column('text', { nullable: true })
  link!: string | null;
}
