import { msg } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { Callout, PushButton, useEditorScope } from '../../../../components';
import { useLocale, useOpenedForm } from '../../../../hooks';

/** Leads a signed assessment, so that a new hazard does not cost the crew's signatures. */
export function AddendumOffer({ onAdd }: { onAdd(): void }): ReactNode {
  const { t } = useLocale();
  const { form } = useOpenedForm(useEditorScope().session);
  return (
    form.signatures.length > 0 &&
    !form.voidedOn && (
      <Callout
        icon={ShieldAlert}
        text={t(msg`Found a new hazard? An addendum adds it and keeps the signatures.`)}
      >
        <PushButton
          label={t(msg`Add addendum`)}
          icon={Plus}
          look="outline"
          className="grow"
          onPress={onAdd}
        />
      </Callout>
    )
  );
}
