import type { ComponentType, ReactElement } from 'react';

export interface RowFieldsProps {
  /** The row's dotted name, such as `data.items.0`. */
  name: string;
  /** "Item 1". Each field's accessible name starts with it. */
  title: string;
  /** The row's Remove button, for the fields to place. */
  removeButton: ReactElement;
}

/** A kind of row. Define it once, outside any component. */
export interface RowKind<Row> {
  /** "Item" gives "Add item", "Item 1" and "Remove item 1". */
  noun: string;
  /** The text and number cells, in the order that the keyboard's Next key visits them. */
  cells: readonly (keyof Row & string)[];
  Fields: ComponentType<RowFieldsProps>;
  blank(newId: () => string): Row;
  /** One line for "Show all". A row with a blank summary is removed without asking. */
  summary(row: Row): string;
}
