import type { ComponentType, ReactElement } from 'react';
import type { PrintContext } from '../../domain/FormDefinition';
import type { Message } from '../../domain/locale';

export interface RowFieldsProps {
  /** The row's dotted name, such as `data.items.0`. */
  name: string;
  /** "Item 1". */
  title: string;
  /** Counted from 1, for each field's accessible name. */
  rowNumber: number;
  /** The row's Remove button, for the fields to place. */
  removeButton: ReactElement;
}

export interface RowLineProps {
  /** The row's dotted name, such as `data.readings.0`. */
  name: string;
  index: number;
  /** Opens the sheet that renames or removes a row. */
  onEdit(index: number): void;
}

export interface RowMessages {
  /** "Add item". */
  addLabel: Message;
  /** "Item 1". */
  getTitle(rowNumber: number): Message;
  /** "Remove item 1". */
  getRemoveLabel(rowNumber: number): Message;
  /** "Remove item 1?". */
  getRemoveQuestion(rowNumber: number): Message;
}

/** A kind of row. Define it once, outside any component. */
export interface RowKind<Row> {
  messages: RowMessages;
  /** The text and number cells, in the order that the keyboard's Next key visits them. */
  cells: readonly (keyof Row & string)[];
  Fields: ComponentType<RowFieldsProps>;
  blank(newId: () => string): Row;
  /** One line for "Show all". A row with a blank summary is removed without asking. */
  summary(row: Row, context: Pick<PrintContext, 'locale' | 'resolveText'>): string;
}
