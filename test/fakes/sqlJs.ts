import initSqlJs, { type SqlJsStatic } from 'sql.js';

let sqlJs: SqlJsStatic | undefined;

/** Compiles the WebAssembly module once, so that fakes can be created synchronously. */
export async function loadSqlJs() {
  sqlJs = await initSqlJs();
}

export function getSqlJs() {
  if (!sqlJs) {
    throw new Error(
      'sql.js is not loaded: create fakes inside a test or a hook',
    );
  }
  return sqlJs;
}
