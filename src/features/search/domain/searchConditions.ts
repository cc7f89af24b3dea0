import type { ProjectListing } from '../../../domain/entities/JobProject';
import type { FormCatalog } from '../../../domain/FormCatalog';
import type { Locale } from '../../../domain/locale';
import {
  buildExactPattern,
  buildNumberTerm,
  buildPrefixPattern,
  buildTagTerm,
  extractTerms,
  joinTokens,
  matchesCondition,
  serializeTerms,
  splitIntoTokens,
  type SearchCondition,
} from '../../../domain/search/searchTerms';

/** The words that a tag term stands for, such as a project's name. */
export interface SearchLabel {
  tagTerm: string;
  terms: string;
}

const buildLabel = (tagTerm: string, text: string): SearchLabel => ({
  tagTerm,
  terms: serializeTerms(extractTerms(text)),
});

export const buildProjectLabel = ({ id, name, jobNumber }: ProjectListing): SearchLabel =>
  buildLabel(buildTagTerm('project', id), `${name} ${jobNumber}`);

/** The name of each type or kind, and every built-in text, in the language of `locale`. */
export function buildCatalogLabels({ all }: FormCatalog, { t }: Locale): SearchLabel[] {
  const typeLabels = all.flatMap(({ type, name, kinds }) =>
    Object.entries({ '': name, ...kinds?.names }).map(([kind, kindName]) =>
      buildLabel(buildTagTerm('type', type, kind), t(kindName)),
    ),
  );
  const vocabularies = new Set(all.flatMap(definition => definition.vocabularies ?? []));
  const textLabels = [...vocabularies].flatMap(({ messages }) =>
    [...messages].map(([key, message]) => buildLabel(buildTagTerm('text', key), t(message))),
  );
  return [...typeLabels, ...textLabels];
}

/** "start-up" matches "startup", or both "start" and "up". A word with a digit matches only whole. */
function buildWordCondition(word: string): SearchCondition {
  const tokens = splitIntoTokens(word);
  const wholePattern = buildPrefixPattern(joinTokens(tokens));
  const parts = word
    .split(/[^\p{L}\p{M}]+/u)
    .map(splitIntoTokens)
    .filter(part => part.length > 0);
  return /\p{N}/u.test(word)
    ? [[wholePattern]]
    : parts.map(part => [...new Set([wholePattern, buildPrefixPattern(joinTokens(part))])]);
}

/** Each word of `text` must start a term of the form, or of one of the form's `labels`. */
export function buildTextCondition(text: string, labels: SearchLabel[]): SearchCondition {
  return text
    .split(/\s+/)
    .flatMap(buildWordCondition)
    .map(patterns => [
      ...patterns,
      ...labels
        .filter(({ terms }) => matchesCondition(terms, [patterns]))
        .map(({ tagTerm }) => buildExactPattern(tagTerm)),
    ]);
}

/** Matches the forms whose number is `text`. `undefined` if `text` cannot be a form's number. */
export function buildNumberCondition(text: string): SearchCondition | undefined {
  const term = buildNumberTerm(splitIntoTokens(text));
  return /\d$/.test(term) ? [[buildExactPattern(term)]] : undefined;
}
