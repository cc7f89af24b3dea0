import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { PushButton, useDerivedFieldValue, useFieldWriter } from '../../../components';
import { isBlankCell } from '../../../domain/services/text';
import { useLocale } from '../../../hooks';
import type { LabelledCheck } from './domain/checkResults';

const listUnansweredIndexes = (checks: LabelledCheck[]): number[] =>
  checks.flatMap(({ label, result }, index) =>
    result === null && !isBlankCell(label) ? [index] : [],
  );

/** Answers Pass to each unanswered check in the array at `name`, as one change. */
export function PassTheRestButton({ name }: { name: string }): ReactElement {
  const { t } = useLocale();
  const writeFields = useFieldWriter();
  const indexes = useDerivedFieldValue([name], listUnansweredIndexes);

  // It stays when disabled, so that the second tap of a double tap reaches no other button.
  return (
    <PushButton
      label={t(msg`Pass the rest`)}
      look="tinted"
      className="grow"
      disabled={indexes.length === 0}
      onPress={() =>
        writeFields(Object.fromEntries(indexes.map(index => [`${name}.${index}.result`, 'pass'])))
      }
    />
  );
}
