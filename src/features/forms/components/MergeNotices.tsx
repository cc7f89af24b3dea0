import { msg } from '@lingui/core/macro';
import Hash from 'lucide-react-native/icons/hash';
import Split from 'lucide-react-native/icons/split';
import type { ReactElement } from 'react';
import { Callout, PushButton } from '../../../components';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import { describeConflicts, describeRevisionClash } from '../../../domain/merge/conflictText';
import { canRenumber } from '../../../domain/services/numberSeries';
import { joinParts } from '../../../domain/services/text';
import { useLocale } from '../../../hooks';
import { useMergeNotices } from '../hooks/useMergeNotices';

/** Asks for the decisions that a restore left on this form, one conflict at a time. */
export function MergeNotices({ form }: { form: FieldForm }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const model = useMergeNotices(form);
  const {
    number,
    conflicts: [conflict],
  } = form;
  return (
    <>
      {conflict && (
        <Callout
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
          <PushButton
            label={t(msg`Use the other`)}
            look="outline"
            className="grow"
            onPress={() => model.takeOtherVersion(conflict)}
          />
          <PushButton
            label={t(msg`Keep this one`)}
            look="outline"
            className="grow"
            onPress={() => model.keepCurrentVersion(conflict)}
          />
        </Callout>
      )}
      {form.hasDuplicateNumber && (
        <Callout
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
          <PushButton
            label={t(msg`Dismiss`)}
            look="outline"
            className="grow"
            onPress={model.acceptDuplicateNumber}
          />
          {canRenumber(form) && (
            <PushButton
              label={t(msg`Renumber`)}
              look="outline"
              className="grow"
              onPress={model.renumberForm}
            />
          )}
        </Callout>
      )}
    </>
  );
}
