/** A rule said no. The message is written for the user, and trying again will not help. */
export class Refusal extends Error {}

export class MissingRecordError extends Refusal {
  constructor(noun: string) {
    super(`This ${noun} is no longer on this device.`);
  }
}

export class DamagedDataError extends Refusal {
  constructor(
    readonly noun: string,
    /** The dotted path of the first field that failed validation, if the text was valid JSON. */
    readonly invalidField?: string,
  ) {
    super(`The stored ${noun} is damaged and cannot be read. It has been kept as it is.`);
  }
}

/** Damage to a value that other records depend on. `repairData` replaces it with a valid one. */
export class RepairableDataError extends DamagedDataError {
  constructor(
    noun: string,
    /** Tells the user what the repair cannot recover. */
    readonly repairWarning: string,
    readonly repairData: () => Promise<void>,
  ) {
    super(noun);
  }
}

export class NewerDataError extends Refusal {
  constructor() {
    super('This data was saved by a newer version of Triplicate. Update the app to open it.');
  }
}

/** Changes are still in memory because a write failed. The message is that write's. */
export class UnsavedChangesError extends Error {}

/** The caller aborted the operation, so there is nothing to report. */
export class CancelledError extends Error {}

export const reasonOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);
