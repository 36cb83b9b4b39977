import { Column, CreateDateColumn, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('bug_reports')
export class BugReportEntity {
  @PrimaryGeneratedColumn()
  id!: number;

  @CreateDateColumn({ type: 'timestamptz', name: 'created_at' })
  createdAt!: Date;

  @Column('text')
  description!: string;

  /** Empty if the reporter gave none. */
  @Column('text')
  email!: string;

  @Column('text', { name: 'app_version' })
  appVersion!: string;

  @Column('text')
  device!: string;
}
