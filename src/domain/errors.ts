import { msg } from '@lingui/core/macro';
import { sourceLocale, type Locale, type Message } from './locale';

/** A failure that the user is told of in their own language. `message` is its English, for developers. */
export class LocalizedError extends Error {
  constructor(readonly userMessage: Message) {
    super(sourceLocale.t(userMessage));
  }
}

/** A rule rejected the operation, so a retry cannot succeed. */
export class DomainError extends LocalizedError {}

/** For `catch`: gives `undefined` for a record that is missing, damaged or newer. I/O errors reject. */
export function ignoreDomainError(error: unknown): undefined {
  if (error instanceof DomainError) {
    return undefined;
  }
  throw error;
}

/** The stored values that errors tell apart. */
export type RecordType = 'form' | 'project' | 'company' | 'version' | 'index' | 'other';
export type CollectionType = Extract<RecordType, 'form' | 'project'>;

const missingRecordMessages = {
  form: msg`This form is no longer on this device.`,
  project: msg`This project is no longer on this device.`,
  copy: msg`This copy is no longer on this device.`,
};

export class MissingRecordError extends DomainError {
  constructor(recordType: keyof typeof missingRecordMessages) {
    super(missingRecordMessages[recordType]);
  }
}

/** History lists the copy or version, but its file is absent. */
export class MissingCopyFileError extends DomainError {
  constructor() {
    super(msg`This copy is missing from this device. Restore a backup to bring it back.`);
  }
}

const recordSizeMessages: Partial<Record<RecordType, Message>> = {
  form: msg`A form can hold up to 1 MB, and this change would pass that. Carry on in a new form.`,
  project: msg`A project can hold up to 1 MB, and this change would pass that. Carry on in a new project.`,
  company: msg`The company profile can hold up to 1 MB.`,
};

export class RecordSizeError extends DomainError {
  constructor(recordType: RecordType = 'other') {
    super(recordSizeMessages[recordType] ?? msg`A stored value can hold up to 1 MB.`);
  }
}

const damagedDataMessages: Partial<Record<RecordType, Message>> = {
  form: msg`The stored form is damaged and cannot be read. It has been kept as it is.`,
  project: msg`The stored project is damaged and cannot be read. It has been kept as it is.`,
  company: msg`The stored company profile is damaged and cannot be read. It has been kept as it is.`,
  version: msg`The stored version is damaged and cannot be read. It has been kept as it is.`,
};

export class DamagedDataError extends DomainError {
  constructor(
    readonly recordType: RecordType = 'other',
    /** The dotted path of the first field that failed validation, if the text was valid JSON. */
    readonly invalidField?: string,
  ) {
    super(
      damagedDataMessages[recordType] ??
        msg`The stored data is damaged and cannot be read. It has been kept as it is.`,
    );
  }
}

export interface RepairMessages {
  action: Message;
  question: Message;
  /** Tells the user what the repair cannot recover. */
  warning: Message;
}

/** Damage to a value that other records depend on. `repairData` replaces it with a valid one. */
export class RepairableDataError extends DamagedDataError {
  constructor(
    recordType: RecordType | undefined,
    readonly repairMessages: RepairMessages,
    readonly repairData: () => Promise<void>,
  ) {
    super(recordType);
  }
}

export class NewerDataError extends DomainError {
  constructor() {
    super(msg`This data was saved by a newer version of Triplicate. Update the app to open it.`);
  }
}

/** Changes are still in memory because a write failed with `writeError`. */
export class UnsavedChangesError extends Error {
  constructor(readonly writeError: unknown) {
    super(describeError(writeError, sourceLocale));
  }
}

/** The caller aborted the operation, so there is nothing to report. */
export class CancelledError extends Error {}

/** The text to show for `error`. An error from the system keeps the system's own words. */
export function describeError(error: unknown, locale: Locale): string {
  if (error instanceof UnsavedChangesError) {
    return describeError(error.writeError, locale);
  }
  if (error instanceof LocalizedError) {
    return locale.t(error.userMessage);
  }
  return error instanceof Error ? error.message : String(error);
}
