import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';

const choiceTypes = ['plural', 'select', 'selectordinal'];
/** Plural categories that one language may need and another not. */
const optionalCategories = ['zero', 'two', 'few', 'many'];

/**
 * Parses an ICU message into its literal `text` and the sorted `placeholders` that a translation
 * must share: arguments, the cases of each choice, and component tags. Throws on invalid syntax.
 */
export function parseMessage(message) {
  const literals = [];
  const placeholders = new Set(message.match(/<\/?\d+\/?>/g));

  function visitToken(token) {
    if (token === '#') {
      placeholders.add(token);
    } else if (typeof token === 'string') {
      literals.push(token);
    } else if (choiceTypes.includes(token[1])) {
      visitChoice(...token);
    } else {
      placeholders.add(`{${token.join(', ')}}`);
    }
  }

  function visitChoice(name, type, { offset, ...cases }) {
    const requiredCases = Object.keys(cases)
      .filter(key => type === 'select' || !optionalCategories.includes(key))
      .concat(offset ? [`offset:${offset}`] : []);
    placeholders.add(`{${name}, ${type}, ${requiredCases.sort().join(' ')}}`);
    Object.values(cases).flat().forEach(visitToken);
  }

  compileMessageOrThrow(message).forEach(visitToken);
  return { text: literals.join(' '), placeholders: [...placeholders].sort() };
}
