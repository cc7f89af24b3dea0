/** A rule said no. The message is written for the user, and trying again will not help. */
export class Refusal extends Error {}

export class MissingRecordError extends Refusal {
  constructor(noun: string) {
    super(`This ${noun} is no longer on this device.`);
  }
}

export class DamagedDataError extends Refusal {
  constructor(readonly noun: string) {
    super(`The stored ${noun} is damaged and cannot be read. It has been kept as it is.`);
  }
}

export class NewerDataError extends Refusal {
  constructor() {
    super('This data was saved by a newer version of Triplicate. Update the app to open it.');
  }
}

export const reasonOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);
