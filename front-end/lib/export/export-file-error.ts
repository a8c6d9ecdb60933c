import type { DateString } from '../../types/journal';

/** Why a file cannot be imported. `fieldPath` is dotted, such as `tasks.0.text`. */
export type ExportFileProblem =
  | { code: 'too_large' }
  | { code: 'empty' }
  | { code: 'not_json' }
  | { code: 'truncated' }
  | { code: 'other_format' }
  | { code: 'newer_version' }
  | { code: 'wrong_encoding' }
  | { code: 'invalid_field'; fieldPath: string }
  | { code: 'invalid_day'; date: DateString; fieldPath: string }
  | { code: 'invalid_date'; dayIndex: number }
  | { code: 'duplicate_date'; date: DateString };

/** `message` names fields and dates, and never quotes journal text. */
export class ExportFileError extends Error {
  readonly problem: ExportFileProblem;

  constructor(problem: ExportFileProblem, message: string) {
    super(message);
    this.name = 'ExportFileError';
    this.problem = problem;
  }
}
