import { z } from 'zod';

const recordScanSchema = z.object({
  pendingIds: z.array(z.string()),
  /** A record that is saved from this cursor on is read again. */
  changeCursor: z.int(),
});
export type RecordScan = z.infer<typeof recordScanSchema>;

/** How far a scan has come. It stays valid across launches. */
export const scanPositionSchema = z.object({ form: recordScanSchema, project: recordScanSchema });
export type ScanPosition = z.infer<typeof scanPositionSchema>;

export interface ScanRequest {
  /** `null` starts a scan. */
  position: ScanPosition | null;
  maxRecordCount: number;
  /** The key of a stored value whose paths do not count. */
  excludedKey: string;
}

export interface ScanStep {
  /** Found in this step alone. Together, a scan's steps find every path stored at its end. */
  referencedPaths: Set<string>;
  /** If so, that record's files are unknown. */
  hasUnreadableRecord: boolean;
  /** `null` once the scan is complete. */
  position: ScanPosition | null;
}
