import * as v from 'valibot';
import { CSV_COLUMNS } from '../csv';
import { findInconsistency, type BackupDefect } from './backupConsistency';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupSchema,
  type Backup,
} from './backupFormat';
import { describeIssue } from './describeIssue';

export type BackupProblem =
  | {
      kind:
        | 'tooLarge'
        | 'unreadable'
        | 'empty'
        | 'csvExport'
        | 'notJson'
        | 'truncated'
        | 'otherJson'
        | 'newerVersion';
    }
  | ({ kind: 'invalidContent' } & BackupDefect);

export type ParsedBackup =
  | { backup: Backup; problem?: undefined }
  | { backup?: undefined; problem: BackupProblem };

const formatSchema = v.object({ format: v.literal(BACKUP_FORMAT) });
const newerVersionSchema = v.object({
  version: v.pipe(v.number(), v.gtValue(BACKUP_VERSION)),
});

export function serializeBackup(
  content: Omit<Backup, 'format' | 'version'>,
): string {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    ...content,
  });
}

function classifyNonJson(text: string): BackupProblem {
  if (text === '') return { kind: 'empty' };
  if (text.startsWith(CSV_COLUMNS.join(','))) return { kind: 'csvExport' };
  const resemblesBackup =
    text.startsWith('{') || text.includes(`"${BACKUP_FORMAT}"`);
  return { kind: resemblesBackup ? 'truncated' : 'notJson' };
}

function validateBackup(json: unknown): ParsedBackup {
  if (!v.is(formatSchema, json)) return { problem: { kind: 'otherJson' } };
  if (v.is(newerVersionSchema, json)) {
    return { problem: { kind: 'newerVersion' } };
  }

  const result = v.safeParse(backupSchema, json, { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    return { problem: { kind: 'invalidContent', ...describeIssue(issue) } };
  }
  const defect = findInconsistency(result.output);
  return defect
    ? { problem: { kind: 'invalidContent', ...defect } }
    : { backup: result.output };
}

/** Validates all of fileText. It never throws: a bad file gives a problem. */
export function parseBackup(fileText: string): ParsedBackup {
  // trim also removes a BOM, which JSON.parse rejects.
  const text = fileText.trim();
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { problem: classifyNonJson(text) };
  }
  return validateBackup(json);
}
