import { createContext, useContext, type ComponentType, type ReactNode } from 'react';
import type { FormSession } from '../application/sessions/FormSession';
import type { FormDefinition } from '../domain/FormDefinition';
import type { TextResolver } from '../domain/services/builtInText';
import type { GlyphShape } from './Glyph';

export interface EditorSectionProps {
  /** The scrolling page: the header fields, its children, photos and files, then the signatures. */
  Page: ComponentType<{ children: ReactNode }>;
  /** While `isFullScreen`, the editor hides its heading and its footer. */
  onFullScreenChange(isFullScreen: boolean): void;
}

/** A form type as it is registered. Its fields are named `data.…` in the editor's form. */
export interface FormTypeModule {
  definition: FormDefinition;
  icon: GlyphShape;
  Section: ComponentType<EditorSectionProps>;
  /** New Form lists it under "More forms". */
  isSecondary?: boolean;
  /** The editor shows its photos and attached files without a tap on "More details". */
  isEvidenceExpanded?: boolean;
}

/** What the editor shell offers to a type's section. Autosaves leave it unchanged. */
export interface EditorScope {
  formId: string;
  currency: string;
  session: FormSession;
  /** Gives this form's built-in text in the screens' language. */
  resolveText: TextResolver;
}

export const EditorScopeContext = createContext<EditorScope | null>(null);

export function useEditorScope(): EditorScope {
  const scope = useContext(EditorScopeContext);
  if (!scope) {
    throw new Error('This component belongs inside the form editor');
  }
  return scope;
}
