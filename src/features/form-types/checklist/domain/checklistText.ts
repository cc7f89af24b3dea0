import { msg } from '@lingui/core/macro';
import equal from 'fast-deep-equal';
import { z } from 'zod';
import type { CustomChecklist } from '../../../../domain/entities/CustomChecklist';
import type { FormText } from '../../../../domain/entities/FormText';
import { limits } from '../../../../domain/limits';
import { formatInteger, type Locale } from '../../../../domain/locale';
import type { TextResolver } from '../../../../domain/services/builtInText';
import { foldText, joinParts, lineSchema, oneLine } from '../../../../domain/services/text';
import { createChecklistItem, type ChecklistItem, type ChecklistTemplate } from './ChecklistData';

/** The bullets, checkboxes and numbers of a pasted list. "-5 °C" and "1.5 m" have none. */
const listMarkerPattern = /^(([•◦▪·●○☐☑☒□✓✔]|\[[ x]?\])\s*|([-–—*]|\d{1,3}[.)])(\s+|$))+/i;
const headingEndPattern = /\s*:$/;

/** A line that ends in a colon is a heading if an item follows it, and otherwise an item. */
export function parseChecklistText(text: string): ChecklistItem[] {
  const lines = text
    .split(/[\r\n\v\u2028\u2029]/)
    .map(line => oneLine(line).replace(listMarkerPattern, ''))
    .filter(Boolean);
  const items: ChecklistItem[] = [];
  let heading = '';
  for (const [index, line] of lines.entries()) {
    const nextLine = lines[index + 1];
    if (headingEndPattern.test(line) && nextLine && !headingEndPattern.test(nextLine)) {
      heading = line.replace(headingEndPattern, '');
    } else {
      items.push(createChecklistItem(line, heading));
    }
  }
  return items;
}

export interface ItemGroup {
  heading: FormText;
  items: ChecklistItem[];
}

/** Splits `items` wherever the heading changes. */
export function groupByHeading(items: ChecklistItem[]): ItemGroup[] {
  const groups: ItemGroup[] = [];
  for (const item of items) {
    const lastGroup = groups.at(-1);
    if (lastGroup && equal(lastGroup.heading, item.heading)) {
      lastGroup.items.push(item);
    } else {
      groups.push({ heading: item.heading, items: [item] });
    }
  }
  return groups;
}

/** The inverse of `parseChecklistText`. */
export const formatChecklistText = (items: ChecklistItem[], resolveText: TextResolver): string =>
  groupByHeading(items)
    .map(group =>
      joinParts(
        [
          group.heading && `${resolveText(group.heading)}:`,
          ...group.items.map(({ label }) => resolveText(label)),
        ],
        '\n',
      ),
    )
    .join('\n\n');

export const toChecklistTemplate = ({ id, name, text }: CustomChecklist): ChecklistTemplate => ({
  id,
  name,
  items: parseChecklistText(text),
});

export type ChecklistEntry = Omit<CustomChecklist, 'id'>;

export function createChecklistEntrySchema(
  otherNames: string[],
  locale: Locale,
): z.ZodType<ChecklistEntry, ChecklistEntry> {
  const { t } = locale;
  return z.object({
    name: lineSchema
      .refine(Boolean, t(msg`Name this checklist`))
      .refine(
        name => !otherNames.map(foldText).includes(foldText(name)),
        t(msg`Another checklist has this name`),
      ),
    text: z
      .string()
      .trim()
      .refine(text => parseChecklistText(text).length > 0, t(msg`Enter at least one check`))
      .refine(
        text => parseChecklistText(text).length <= limits.rows,
        t(msg`A list can hold up to ${{ maxRowCount: limits.rows }} rows.`),
      )
      .refine(
        text => text.split('\n').every(line => [...line].length <= limits.cellCharacters),
        t(
          msg`A line can hold up to ${{ limit: formatInteger(limits.cellCharacters, locale) }} characters`,
        ),
      ),
  });
}
