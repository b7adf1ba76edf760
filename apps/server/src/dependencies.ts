import type { LogLevel } from 'fastify';
import type { Clock } from './clock';
import type { Database } from './database/database';
import type { Mailer } from './mail/mailer';

export interface ServerConfig {
  /** The origin at which browsers reach the server, without a trailing slash. */
  publicUrl: string;
  /** Addresses and CIDR ranges of the proxies whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
  /** The absolute path of the built console. */
  consoleDirectory: string;
  logLevel: LogLevel;
  /** Defaults to standard output, buffered. */
  logStream?: { write(line: string): void };
}

export interface Dependencies {
  database: Database;
  mailer: Mailer;
  clock: Clock;
  config: ServerConfig;
}
