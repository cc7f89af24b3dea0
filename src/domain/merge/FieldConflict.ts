/** A field that both phones changed, as the restore's summary asks about it. Its text is translated. */
export interface FieldConflict {
  /** Unique among all the conflicts of one restore. */
  id: string;
  /** Names the record and the field, such as "Harbour View · Dana Whitfield · E-mail". */
  label: string;
  localText: string;
  incomingText: string;
}
