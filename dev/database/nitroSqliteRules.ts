import type { SqlValue } from '@fivebar/shared-services';
import type { SqlValue as SqlJsValue, Statement } from 'sql.js';

const LITERAL_OR_COMMENT = /'[^']*'|--.*|\/\*[^]*?\*\//g;

/** Throws for SQL that sql.js would run but that a phone would truncate or reject. */
export function assertSupportedSql(sql: string, statement: Statement): void {
  const remainder = sql.slice(statement.getSQL().length);
  if (/[^\s;]/.test(remainder.replace(LITERAL_OR_COMMENT, ''))) {
    throw new Error(
      `nitro-sqlite executes only the first statement: sql=${sql}`,
    );
  }
  // nitro-sqlite is compiled with SQLITE_DQS=0, and sql.js cannot switch that on. Quoted
  // identifiers are refused too, because only the SQLite parser can tell them from literals.
  if (sql.replace(LITERAL_OR_COMMENT, '').includes('"')) {
    throw new Error(
      `Use single quotes for literals and backticks for identifiers: sql=${sql}`,
    );
  }
}

export function toBoundValue(value: unknown, index: number): SqlValue | bigint {
  // sql.js binds a number above 2^31 as REAL, and a bigint as INTEGER.
  if (typeof value === 'number') {
    return Number.isSafeInteger(value) ? BigInt(value) : value;
  }
  if (typeof value === 'boolean') {
    return Number(value);
  }
  if (typeof value === 'string' || value === null) {
    return value;
  }
  throw new TypeError(
    `Unsupported SQL parameter: index=${index} type=${typeof value}`,
  );
}

export function toSqlValue(value: SqlJsValue): SqlValue {
  if (typeof value === 'string') {
    // nitro-sqlite reads text as a C string, which ends at the first NUL.
    const nulIndex = value.indexOf('\0');
    return nulIndex === -1 ? value : value.slice(0, nulIndex);
  }
  if (typeof value === 'number' || value === null) {
    return value;
  }
  throw new TypeError('BLOB columns are not supported by SqlConnection');
}
