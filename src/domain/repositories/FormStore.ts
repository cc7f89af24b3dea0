import type { FieldForm } from '../entities/FieldForm';
import type { FormRow } from '../entities/FormRow';
import type { RecordStore } from './RecordStore';

/** By form type, the sequence that the next form takes. An absent type starts at 1. */
export type Counters = Record<string, number>;

export interface FormStore extends RecordStore<FieldForm, FormRow> {
  /** Takes the type's next sequence, and writes the counter and the new form together. */
  create(type: string, build: (sequence: number) => FieldForm): Promise<FieldForm>;
  counters(): Promise<Counters>;
  /** Each counter takes the higher of its value and the one given. */
  raiseCounters(floor: Counters): Promise<void>;
}
