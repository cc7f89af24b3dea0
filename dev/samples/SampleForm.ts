export interface SampleForm<Data = object> {
  type: string;
  project: 'clinic' | 'school';
  daysAgo: number;
  hour: number;
  /** Merged onto the type's blank data. */
  data: Partial<Data>;
  signerNames?: string[];
  isSent?: boolean;
}
