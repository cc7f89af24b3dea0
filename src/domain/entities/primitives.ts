import { z } from 'zod';

/** A local calendar day, `YYYY-MM-DD`. */
export const daySchema = z.iso.date();

export const instantSchema = z.iso.datetime({ offset: true });

/** Safe as part of a storage key or a file name. */
export const idSchema = z.string().regex(/^[\w-]+$/);

/** The folders, inside the documents folder, whose files records refer to. */
export const keptFolders = ['images', 'attachments', 'sent', 'versions'] as const;
export type KeptFolder = (typeof keptFolders)[number];

/** A path relative to the documents folder, which iOS moves on each update. */
export const keptPathSchema = z
  .string()
  .regex(new RegExp(`^(${keptFolders.join('|')})/[\\w-]+\\.\\w+$`));

const keptPathPattern = new RegExp(`(${keptFolders.join('|')})/[\\w-]+\\.\\w+`, 'g');

/** Finds the file paths in JSON `text` whose schema is unknown. */
export const findKeptPaths = (text: string): string[] => text.match(keptPathPattern) ?? [];
