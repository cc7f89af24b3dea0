import { msg } from '@lingui/core/macro';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactElement } from 'react';
import { Panel, PushButton, Txt, useEditorScope } from '../../../components';
import {
  formatSigningProgress,
  getPartProgress,
  listSlotStates,
} from '../../../domain/services/signing';
import { useLocale, useOpenedForm } from '../../../hooks';
import { useStartSigning } from '../hooks/useStartSigning';
import { SignatureDetails } from './SignatureDetails';

interface SectionSignaturesProps {
  sectionId: string;
  /** "Sign addendum 1". */
  signLabel: string;
}

/** In the editor, who has signed one section, and the way to the pad for those who have not. */
export function SectionSignatures({ sectionId, signLabel }: SectionSignaturesProps): ReactElement {
  const locale = useLocale();
  const { form, definition } = useOpenedForm(useEditorScope().session);
  const startSigning = useStartSigning(form.id);
  const slots = listSlotStates(form, definition, sectionId);
  const unsignedSlot = slots.find(({ signature }) => !signature)?.slot;
  return (
    <Panel>
      <Txt variant="strong">
        {formatSigningProgress(getPartProgress(form, definition, sectionId), locale) ??
          locale.t(msg`Not signed`)}
      </Txt>
      {slots.map(
        ({ signature }) =>
          signature && <SignatureDetails key={signature.id} signature={signature} />,
      )}
      {unsignedSlot && (
        <PushButton
          label={signLabel}
          icon={Signature}
          look="tinted"
          onPress={() => startSigning(unsignedSlot.signatureId)}
        />
      )}
    </Panel>
  );
}
