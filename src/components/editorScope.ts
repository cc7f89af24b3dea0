import { createContext, useContext, type ComponentType, type ReactNode } from 'react';
import type { FormDefinition } from '../domain/FormDefinition';
import type { GlyphShape } from './Glyph';

export interface EditorSectionProps {
  /** The scrolling page: the header fields, then its children, then the signatures. */
  Page: ComponentType<{ children: ReactNode }>;
}

/** A form type as it is registered. Its fields are named `data.…` in the editor's form. */
export interface FormTypeModule {
  definition: FormDefinition;
  icon: GlyphShape;
  Section: ComponentType<EditorSectionProps>;
}

/** What the editor shell offers to a type's section. Autosaves leave it unchanged. */
export interface EditorScope {
  formId: string;
  currency: string;
  /** Saves pending edits at once, and says whether that worked. */
  saveNow(): Promise<boolean>;
  /** Adds a job to finish before the editor is left, signed, previewed or sent. Returns its undo. */
  beforeLeaving(job: () => Promise<void>): () => void;
}

export const EditorScopeContext = createContext<EditorScope | null>(null);

export function useEditorScope(): EditorScope {
  const scope = useContext(EditorScopeContext);
  if (!scope) {
    throw new Error('This component belongs inside the form editor');
  }
  return scope;
}
