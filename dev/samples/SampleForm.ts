import type { AttachedFile } from '../../src/domain/entities/AttachedFile';
import type { FormPhoto } from '../../src/domain/entities/FormPhoto';
export interface SampleForm<Data = object> {
  type: string;
  project: 'clinic' | 'school';
  daysAgo: number;
  hour: number;
  /** Merged onto the type's blank data. */
  data: Partial<Data>;
  photos?: FormPhoto[];
  attachments?: AttachedFile[];
  signerNames?: string[];
  isSent?: boolean;
}
