import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateTables1799452800000 implements MigrationInterface {
  readonly name = 'CreateTables1799452800000';

  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE news_items (
        id text PRIMARY KEY,
        date date NOT NULL,
        title text NOT NULL,
        body text NOT NULL,
        link text
      );

      CREATE TABLE catalog_items (
        id text PRIMARY KEY,
        sort_index integer NOT NULL,
        title text NOT NULL,
        level text NOT NULL,
        kind text NOT NULL,
        size_bytes integer NOT NULL,
        package_key text NOT NULL UNIQUE,
        package_file bytea NOT NULL,
        cover_image bytea NOT NULL
      );

      CREATE TABLE bug_reports (
        id serial PRIMARY KEY,
        created_at timestamptz NOT NULL DEFAULT now(),
        description text NOT NULL,
        email text NOT NULL,
        app_version text NOT NULL,
        device text NOT NULL
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE bug_reports, catalog_items, news_items');
  }
}
