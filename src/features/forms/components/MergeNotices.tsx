import { msg } from '@lingui/core/macro';
import Hash from 'lucide-react-native/icons/hash';
import Split from 'lucide-react-native/icons/split';
import type { ReactElement } from 'react';
import { Callout, PushButton, useDoubleTapGuard } from '../../../components';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import { describeConflicts, describeRevisionClash } from '../../../domain/merge/conflictText';
import { canRenumber } from '../../../domain/services/numberSeries';
import { joinParts } from '../../../domain/services/text';
import { useLocale } from '../../../hooks';
import { useMergeNotices } from '../hooks/useMergeNotices';

/** The next question takes the position of the last, so a double tap must not answer both. */
function AnswerButton({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  return (
    <PushButton
      label={label}
      look="outline"
      className="grow"
      disabled={useDoubleTapGuard()}
      onPress={onPress}
    />
  );
}

/** Asks for the decisions that a restore left on this form, one conflict at a time. */
export function MergeNotices({ form }: { form: FieldForm }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const model = useMergeNotices(form);
  const { number, conflicts } = form;
  const [conflict] = conflicts;
  return (
    <>
      {conflict && (
        <Callout
          key={conflict.id}
          icon={Split}
          tint="caution"
          text={joinParts(
            [
              t(msg`This form was changed on two phones.`),
              describeConflicts([conflict], locale),
              describeRevisionClash(form, locale),
            ],
            ' ',
          )}
        >
          <PushButton
            label={t(msg`View the other version`)}
            look="outline"
            className="w-full"
            onPress={() => model.viewOtherVersion(conflict)}
          />
          <AnswerButton
            label={t(msg`Use the other`)}
            onPress={() => model.takeOtherVersion(conflict)}
          />
          <AnswerButton
            label={t(msg`Keep this one`)}
            onPress={() => model.keepCurrentVersion(conflict)}
          />
        </Callout>
      )}
      {form.hasDuplicateNumber && (
        <Callout
          key={conflicts.length}
          icon={Hash}
          tint="caution"
          text={joinParts(
            [
              t(msg`Another form is also numbered ${number}.`),
              !canRenumber(form) && t(msg`This form has gone out, so it keeps its number.`),
            ],
            ' ',
          )}
        >
          <AnswerButton label={t(msg`Dismiss`)} onPress={model.acceptDuplicateNumber} />
          {canRenumber(form) && (
            <AnswerButton label={t(msg`Renumber`)} onPress={model.renumberForm} />
          )}
        </Callout>
      )}
    </>
  );
}
