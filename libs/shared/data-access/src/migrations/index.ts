import { VERSION_1_STATEMENTS } from './version1';

/**
 * The migration at index n upgrades user_version n to n + 1. A released migration is never edited.
 * nitro-sqlite executes only the first statement of sql, so each migration is an array.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  VERSION_1_STATEMENTS,
];

export const SCHEMA_VERSION = MIGRATIONS.length;
