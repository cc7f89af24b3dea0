import type { FieldForm } from '../entities/FieldForm';
import type { FormRow } from '../entities/FormRow';
import type { FormSearchIndex } from './FormSearchIndex';
import type { RecordStore } from './RecordStore';

/** By counter key, the sequence that the next form takes. An absent key starts at 1. */
export type Counters = Record<string, number>;

export type IssuedNumber = Pick<FieldForm, 'number' | 'sequence' | 'series'>;

/** The numbers that one phone issues in one series. */
export interface NumberSeries {
  counterKey: string;
  prefix: string;
  /** The lowest sequence to issue, whatever the counter is. */
  startingNumber: number;
}

export interface FormStore extends RecordStore<FieldForm, FormRow> {
  /** Takes the next number that no form has, and writes the counter and the new form together. */
  create(series: NumberSeries, build: (number: IssuedNumber) => FieldForm): Promise<FieldForm>;
  /** Takes the next number that no form has, for an existing form. */
  reserveNumber(series: NumberSeries): Promise<IssuedNumber>;
  /** Replaces records that the caller has read and alone writes, in one transaction. */
  overwrite(forms: FieldForm[]): Promise<void>;
  readonly searchIndex: FormSearchIndex;
  /** Rebuilds the row and search entry of each migrated or changed form. It resumes where it stopped. */
  rebuildStaleRows(): Promise<void>;
  counters(): Promise<Counters>;
  /** Each counter takes the higher of its value and the one given. */
  raiseCounters(floor: Counters): Promise<void>;
}
