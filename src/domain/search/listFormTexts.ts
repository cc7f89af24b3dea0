import { z } from 'zod';
import { isBuiltInText, type FormText } from '../entities/FormText';

const hasFormat = ({ def }: z.ZodString): boolean =>
  (def.checks ?? []).some(check => check instanceof z.core.$ZodCheckStringFormat);

/**
 * The typed and built-in text in `value`, at any depth. Typed text is a string that `schema`
 * declares with no format, which leaves out enums, ids, dates, file paths and pen strokes.
 */
export function listFormTexts(value: unknown, schema: z.core.$ZodType): FormText[] {
  if (!value || typeof value === 'number' || typeof value === 'boolean') {
    return [];
  }
  if (isBuiltInText(value)) {
    return [value];
  }
  if (schema instanceof z.ZodString) {
    return typeof value === 'string' && !hasFormat(schema) ? [value] : [];
  }
  if (schema instanceof z.ZodObject) {
    return Object.entries(schema.shape).flatMap(([key, memberSchema]) =>
      listFormTexts((value as Record<string, unknown>)[key], memberSchema),
    );
  }
  if (schema instanceof z.ZodArray) {
    return Array.isArray(value) ? value.flatMap(item => listFormTexts(item, schema.element)) : [];
  }
  if (schema instanceof z.ZodUnion) {
    return schema.options.flatMap(option => listFormTexts(value, option));
  }
  if (schema instanceof z.ZodRecord) {
    return Object.values(value).flatMap(member => listFormTexts(member, schema.valueType));
  }
  if (schema instanceof z.ZodPipe) {
    return [schema.in, schema.out].flatMap(side => listFormTexts(value, side));
  }
  // A wrapper, such as optional, nullable or default.
  return 'unwrap' in schema ? listFormTexts(value, (schema as z.ZodOptional).unwrap()) : [];
}
