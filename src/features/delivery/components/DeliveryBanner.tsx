import { msg } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  PinnedTextScope,
  PushButton,
  Txt,
  useAttempt,
  useDoubleTapGuard,
  useIsKeyboardCrowding,
} from '../../../components';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import type { SentCopy } from '../../../domain/entities/SentCopy';
import { revisedNumber } from '../../../domain/services/numbering';
import { listCopies } from '../../../domain/services/revisions';
import { useLocale, useService } from '../../../hooks';
import { formHistoryToken } from '../application/FormHistoryUseCase';

interface PendingCopyProps {
  form: FieldForm;
  copy: SentCopy;
}

function PendingCopyQuestion({ form, copy }: PendingCopyProps): ReactNode {
  const { t } = useLocale();
  const history = useService(formHistoryToken);
  const { attempt } = useAttempt();
  // The question about an earlier copy takes the same position as soon as this one is answered.
  const isGuarded = useDoubleTapGuard();
  const number = revisedNumber({ number: form.number, revision: copy.revision });
  const resolveCopy = (state: 'confirmed' | 'withdrawn'): unknown =>
    attempt(t(msg`Could not save`), () => history.resolveCopy(form.id, copy, state));
  return (
    <>
      <Txt variant="label" tone="caution">
        {t(msg`Did ${number} go out?`)}
      </Txt>
      <View className="flex-row flex-wrap gap-2">
        <PushButton
          label={t(msg`Not sent`)}
          look="outline"
          className="grow"
          disabled={isGuarded}
          onPress={() => resolveCopy('withdrawn')}
        />
        <PushButton
          label={t(msg`Mark as sent`)}
          className="grow"
          disabled={isGuarded}
          onPress={() => resolveCopy('confirmed')}
        />
      </View>
    </>
  );
}

/** A confirmed copy that was shared again needs an answer too, unless the form is already Sent. */
function findUnresolvedCopy(form: FieldForm): SentCopy | undefined {
  const resharedCopy = listCopies(form, 'confirmed').find(
    ({ revision, attempts }) => revision === form.revision && attempts.at(-1)?.state === 'pending',
  );
  return listCopies(form, 'pending').at(-1) ?? (form.status === 'sent' ? undefined : resharedCopy);
}

/** Pinned under the header while a copy is pending, or the form has changed since it went out. */
export function DeliveryBanner({ form }: { form: FieldForm }): ReactNode {
  const { t } = useLocale();
  const pendingCopy = findUnresolvedCopy(form);
  const hasUnsentChanges = form.status !== 'sent' && listCopies(form, 'confirmed').length > 0;
  if (useIsKeyboardCrowding() || !(pendingCopy || hasUnsentChanges)) {
    return null;
  }
  return (
    <View aria-live="polite" className="bg-caution">
      <View className="w-full max-w-3xl gap-2 self-center px-4 py-2">
        <PinnedTextScope>
          {pendingCopy ? (
            <PendingCopyQuestion key={pendingCopy.id} form={form} copy={pendingCopy} />
          ) : (
            <Txt variant="label" tone="caution">
              {t(msg`Changed since it was sent. This copy has not gone out.`)}
            </Txt>
          )}
        </PinnedTextScope>
      </View>
    </View>
  );
}
