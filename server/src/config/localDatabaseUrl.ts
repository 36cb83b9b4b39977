import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

const LINUX_SOCKET_DIRECTORY = '/var/run/postgresql';

/**
 * Returns the URL of the development database, for the current user without a password. Linux
 * distributions accept that only on the Unix socket; Homebrew and Postgres.app accept it on TCP.
 */
export function getLocalDatabaseUrl(): string {
  const url = `postgres://${encodeURIComponent(userInfo().username)}@localhost/spritefold`;
  const hasSocket = existsSync(`${LINUX_SOCKET_DIRECTORY}/.s.PGSQL.5432`);
  return hasSocket ? `${url}?host=${LINUX_SOCKET_DIRECTORY}` : url;
}
