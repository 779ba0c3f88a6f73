import { ValidationError } from '../../../errors.ts';

/** A problem that rejects one order. The message is the cause, without the row number. */
export class RowError extends Error {}

/** A problem that refuses the whole file. The message is stored, so it holds no customer data. */
export class ImportFileError extends ValidationError {
  constructor(message: string) {
    super('invalid_import_file', message);
  }
}
