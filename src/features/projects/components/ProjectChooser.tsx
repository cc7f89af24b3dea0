import { msg } from '@lingui/core/macro';
import { useContext, useEffect, useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { ScrollToContext, SelectBox, TextBox } from '../../../components';
import { useLocale } from '../../../hooks';
import { missingProjectName } from '../domain/projectEntry';
import type { ProjectChoice } from '../hooks/useProjectChoice';

export function ProjectChooser({ choice }: { choice: ProjectChoice }): ReactElement {
  const { t } = useLocale();
  const { choices, value, choose, naming } = choice;
  const input = useRef<TextInput>(null);
  const scrollTo = useContext(ScrollToContext);
  const refusals = naming?.refusals;
  useEffect(() => {
    if (refusals && input.current) {
      input.current.focus();
      scrollTo(input.current);
    }
  }, [refusals, scrollTo]);

  return (
    <>
      {choices.length > 1 && (
        <SelectBox label={t(msg`Project`)} choices={choices} value={value} onChange={choose} />
      )}
      {naming && (
        <TextBox
          ref={input}
          label={t(msg`Project name`)}
          placeholder={t(msg`The job, site or client`)}
          autoCapitalize="words"
          wraps
          value={naming.name}
          onChangeText={naming.setName}
          error={refusals && !naming.name.trim() ? t(missingProjectName) : undefined}
        />
      )}
    </>
  );
}
