import type { ReactElement } from 'react';
import { baseLanguageNames, baseLanguages, type BaseLanguage } from '../../domain/locale';
import { Pill, PillGroup } from '../chips';
import type { Choice } from './OptionMenu';

/** Each language is named in itself, so that its readers can find it. */
export const languageChoices: Choice<BaseLanguage>[] = baseLanguages.map(value => ({
  value,
  label: baseLanguageNames[value],
}));

interface LanguagePillsProps {
  /** The group's accessible name. */
  name: string;
  value: BaseLanguage | null;
  onChange(language: BaseLanguage): void;
}

/** Chooses the language of a PDF or a signer in one tap. */
export function LanguagePills({ name, value, onChange }: LanguagePillsProps): ReactElement {
  return (
    <PillGroup role="radiogroup" name={name}>
      {languageChoices.map(choice => (
        <Pill
          key={choice.value}
          role="radio"
          label={choice.label}
          on={choice.value === value}
          className="grow !px-2"
          onPress={() => onChange(choice.value)}
        />
      ))}
    </PillGroup>
  );
}
