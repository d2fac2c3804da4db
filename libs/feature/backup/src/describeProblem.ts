import {
  MAX_BACKUP_MEGABYTES,
  type BackupProblem,
} from '@fivebar/shared-domain';

interface ProblemDescription {
  title: string;
  message: string;
}

const FILE_HINT = 'Look for a file whose name starts with “fivebar-backup”.';

const DESCRIPTIONS = {
  tooLarge: {
    title: 'This file is too large',
    message: `A backup is never over ${MAX_BACKUP_MEGABYTES} MB. ${FILE_HINT}`,
  },
  unreadable: {
    title: "This file can't be read",
    message: `It may not be a backup, or it hasn't finished downloading. ${FILE_HINT}`,
  },
  empty: {
    title: 'This file is empty',
    message:
      'It may not have finished downloading. Save it to this device again.',
  },
  csvExport: {
    title: 'This is a CSV export',
    message: `An export is for spreadsheets and has no history or colors. ${FILE_HINT}`,
  },
  notJson: {
    title: "This isn't a backup file",
    message: FILE_HINT,
  },
  truncated: {
    title: 'This file is cut off or damaged',
    message: 'Download or copy it again, or choose another backup.',
  },
  otherJson: {
    title: 'This file is from another app',
    message: `Fivebar restores only its own backups. ${FILE_HINT}`,
  },
  newerVersion: {
    title: 'This backup is from a newer Fivebar',
    message: 'Update the app, then restore it again.',
  },
};

export function describeProblem(problem: BackupProblem): ProblemDescription {
  if (problem.kind !== 'invalidContent') return DESCRIPTIONS[problem.kind];
  const { groupName, description } = problem;
  const location = groupName === undefined ? 'this file' : `“${groupName}”`;
  return {
    title: 'This backup is damaged',
    message: `In ${location}, ${description}. Choose another copy or an earlier backup.`,
  };
}
