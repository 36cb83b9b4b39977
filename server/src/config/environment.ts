import 'reflect-metadata';

import { existsSync } from 'node:fs';
import path from 'node:path';

import { plainToInstance, Type } from 'class-transformer';
import { IsInt, IsNotEmpty, Matches, Max, Min, validateSync } from 'class-validator';

import { getLocalDatabaseUrl } from './localDatabaseUrl';

/** The server's settings. `.env.example` describes them. */
export class Environment {
  @Matches(/^postgres(ql)?:\/\/[^/]*\/[^/?]+/, {
    message: 'DATABASE_URL must have the form postgres://user:password@host:port/database',
  })
  DATABASE_URL!: string;

  @IsNotEmpty()
  HOST = '127.0.0.1';

  @Type(() => Number)
  @Min(0)
  @Max(65_535)
  @IsInt()
  PORT = 3000;

  @Type(() => Number)
  @Min(0)
  @IsInt()
  TRUSTED_PROXY_COUNT = 0;
}

/** Throws an error that names every invalid variable. */
export function parseEnvironment(variables: Record<string, string | undefined>): Environment {
  const environment = plainToInstance(Environment, {
    ...variables,
    DATABASE_URL: variables.DATABASE_URL ?? getLocalDatabaseUrl(),
  });
  const errors = validateSync(environment, { whitelist: true, stopAtFirstError: true });
  if (errors.length > 0) {
    const messages = errors.flatMap((error) => Object.values(error.constraints ?? {}));
    throw new Error(`Invalid environment: ${messages.join('; ')}`);
  }
  return environment;
}

/** Reads the variables of the process and, with lower precedence, those of `server/.env`. */
export function loadEnvironment(): Environment {
  const serverDirectory = path.dirname(require.resolve('@spritefold/server/package.json'));
  const envFilePath = path.join(serverDirectory, '.env');
  if (existsSync(envFilePath)) process.loadEnvFile(envFilePath);
  return parseEnvironment(process.env);
}
