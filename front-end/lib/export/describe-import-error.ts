import { ExportFileError, type ExportFileProblem } from './export-file-error';
import { MAX_FILE_MEGABYTES } from './export-format';

const REPAIR_ADVICE = 'Correct the file, or choose an unedited copy.';

function describeProblem(problem: ExportFileProblem): string {
  switch (problem.code) {
    case 'too_large':
      return `This file is larger than ${MAX_FILE_MEGABYTES} MB, the most that Morrow can import.`;
    case 'empty':
      return 'This file is empty. It may not have finished downloading.';
    case 'not_json':
      return "This isn't a JSON file saved as UTF-8. A backup has a name like morrow-2027-01-19.json.";
    case 'truncated':
      return 'This file is cut short or damaged. Download it again, or choose another copy.';
    case 'other_format':
      return "This file wasn't made by Morrow. Choose one that came from Export JSON.";
    case 'newer_version':
      return 'This backup comes from a newer version of Morrow. Update the app, then try again.';
    case 'wrong_encoding':
      return "Some characters in this file can't be read. Save it as UTF-8, or choose an unedited copy.";
    case 'invalid_field':
      return `“${problem.fieldPath}” is missing or not valid in this file. ${REPAIR_ADVICE}`;
    case 'invalid_day':
      return `In the day ${problem.date}, “${problem.fieldPath}” is missing or not valid. ${REPAIR_ADVICE}`;
    case 'invalid_date':
      return `Day number ${problem.dayIndex + 1} in this file has no valid date in the form YYYY-MM-DD. ${REPAIR_ADVICE}`;
    case 'duplicate_date':
      return `The day ${problem.date} is in this file more than once. ${REPAIR_ADVICE}`;
  }
}

/** Returns the user-facing cause of a rejected `previewImport`, and what to do next. */
export function describeImportError(error: unknown): string {
  return error instanceof ExportFileError
    ? describeProblem(error.problem)
    : "This file couldn't be read. Save a copy to this phone, then try again.";
}
