import { msg } from '@lingui/core/macro';
import History from 'lucide-react-native/icons/history';
import Tag from 'lucide-react-native/icons/tag';
import { useContext, useState, type ReactElement, type RefObject } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { joinParts } from '../../domain/services/text';
import type { Suggestion, SuggestionCategory } from '../../domain/Suggestion';
import { useLocale } from '../../hooks';
import { useFieldValue } from '../fields/fieldHooks';
import { Glyph } from '../Glyph';
import { ScrollToContext } from '../layout/ScrollBody';
import { Txt } from '../Txt';
import { useSuggestions } from './useSuggestions';

interface SuggestionListProps {
  /** Holds the list's view, or `null` while there are no matches. */
  listRef: RefObject<View | null>;
  fieldName: string;
  category: SuggestionCategory;
  cellNames: readonly string[];
  isExcluded?(text: string): boolean;
  formatDetail(cells: Suggestion['cells']): string;
  onSelect(suggestion: Suggestion): void;
  onFocus(): void;
  onBlur(): void;
}

/** The matches for a focused field. Hidden until its text changes, and again after a selection. */
export function SuggestionList({
  listRef,
  fieldName,
  category,
  cellNames,
  isExcluded,
  formatDetail,
  onSelect,
  onFocus,
  onBlur,
}: SuggestionListProps): ReactElement | null {
  const { t } = useLocale();
  const text: string = useFieldValue(fieldName) ?? '';
  const [acceptedText, setAcceptedText] = useState(text);
  const suggestions = useSuggestions(
    category,
    text === acceptedText ? '' : text,
    cellNames,
    isExcluded,
  );
  const scrollTo = useContext(ScrollToContext);

  const scrollAboveKeyboard = (): void =>
    listRef.current?.measureInWindow((_x, y, _width, height) => {
      const keyboardTop = Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined;
      if (listRef.current && keyboardTop !== undefined && y + height > keyboardTop) {
        scrollTo(listRef.current);
      }
    });

  if (suggestions.length === 0) {
    return null;
  }
  return (
    <View
      ref={listRef}
      role="group"
      aria-label={t(msg`Suggestions`)}
      onLayout={scrollAboveKeyboard}
      className="gap-1 pt-1.5"
    >
      {suggestions.map((suggestion, index) => {
        const { cells, priceCode } = suggestion;
        const detail = joinParts([formatDetail(cells), priceCode]);
        return (
          <Pressable
            key={`${index}:${suggestion.text}`}
            role="button"
            aria-label={joinParts([t(msg`Use ${{ text: suggestion.text }}`), detail], ', ')}
            onFocus={onFocus}
            onBlur={onBlur}
            onPress={() => {
              setAcceptedText(suggestion.text);
              onSelect(suggestion);
            }}
            className="min-h-12 flex-row items-center gap-2.5 rounded-xl bg-accent px-3 py-1.5 active:opacity-70"
          >
            <Glyph
              icon={priceCode === undefined ? History : Tag}
              size={16}
              colour="accent-foreground"
            />
            <View className="flex-1">
              <Txt variant="strong" tone="onAccent" numberOfLines={3}>
                {suggestion.text}
              </Txt>
              {detail ? (
                <Txt variant="small" tone="onAccent">
                  {detail}
                </Txt>
              ) : null}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
