import { msg } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { OptionMenu } from '../../../components';
import { joinParts } from '../../../domain/services/text';
import { useLocale } from '../../../hooks';
import { waitForModalDismissal } from '../../../infrastructure/waitForModalDismissal';
import { listPeople } from '../domain/signers';
import type { SigningPadModel } from '../hooks/useSigningPad';

/** Picks any listed member of a crew, at the end of the name input. */
export function SignerMenu({ model }: { model: SigningPadModel }): ReactNode {
  const { t } = useLocale();
  const choices = listPeople(model.forms)
    .filter(({ name }) => name)
    .map(({ signatureId, name, company, isWaiting }) => ({
      value: signatureId,
      label: name,
      detail: joinParts([company, !isWaiting && t(msg`Signed`)]),
    }));
  return (
    choices.length > 0 && (
      <OptionMenu
        chevronOnly
        name={t(msg`Choose signer`)}
        title={t(msg`Who is signing?`)}
        choices={choices}
        value={model.signer.signatureId ?? null}
        onChange={async signatureId => {
          // The dropdown reports its change while its own modal is still presented.
          await waitForModalDismissal({ animated: false });
          model.selectSigner({
            signatureId,
            name: choices.find(({ value }) => value === signatureId)?.label ?? '',
          });
        }}
      />
    )
  );
}
