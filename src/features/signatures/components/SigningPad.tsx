import { msg } from '@lingui/core/macro';
import { useMemo, useState, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import type { FormSession } from '../../../application/sessions/FormSession';
import { DialogOutlet, PinnedTextScope, PushButton, Waiting } from '../../../components';
import { LocaleContext, useLocale } from '../../../hooks';
import type { PadSessions } from '../hooks/padSessions';
import { useCurrentSigner, type CurrentSigner } from '../hooks/useCurrentSigner';
import { useSigningPad, type SigningPadModel } from '../hooks/useSigningPad';
import { PadHeader } from './PadHeader';
import { PadSurface } from './PadSurface';

/** The width bound keeps an upright phone in one column while its keyboard is open. */
const landscapeBreakpoint = { minWidth: 520, maxHeight: 500 };

function PadActions({ model }: { model: SigningPadModel }): ReactElement {
  const { t } = useLocale();
  return (
    <View className="flex-row flex-wrap gap-2">
      <PushButton label={t(msg`Clear`)} look="outline" className="grow" onPress={model.clearInk} />
      {model.canSkip && (
        <PushButton
          label={t(msg`Skip`)}
          look="outline"
          className="grow"
          onPress={model.skipSigner}
        />
      )}
      {model.isCrew && !model.canSkip && (
        <PushButton
          label={t(msg`Next person`)}
          look="tinted"
          className="grow"
          disabled={!model.canSave}
          onPress={model.saveAndAddSigner}
        />
      )}
      <PushButton
        label={t(msg`Done`)}
        className="grow-[3]"
        disabled={!model.canSave}
        busy={model.isSaving}
        onPress={model.saveSignature}
      />
    </View>
  );
}

interface PadLayoutProps {
  sessions: PadSessions;
  current: CurrentSigner;
}

/** Both orientations render the same tree, so a rotation remounts nothing. */
function PadLayout({ sessions, current }: PadLayoutProps): ReactElement {
  const model = useSigningPad(sessions, current);
  const [isLandscape, setIsLandscape] = useState(false);
  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    setIsLandscape(
      layout.width >= landscapeBreakpoint.minWidth &&
        layout.height <= landscapeBreakpoint.maxHeight,
    );
  return (
    <View
      className={`flex-1 gap-3 px-6 py-3 ${isLandscape ? 'flex-row' : 'flex-col'}`}
      onLayout={handleLayout}
    >
      <PadHeader model={model} isLandscape={isLandscape} />
      <View className="min-h-[50%] flex-1 gap-3">
        <PinnedTextScope>
          <PadSurface signerName={model.signer.name} ink={model.ink} onStroke={model.addStroke} />
          <PadActions model={model} />
        </PinnedTextScope>
      </View>
      {/* Blocks touches during a save, which would drop any stroke or name entered meanwhile. */}
      {model.isSaving && <View collapsable={false} className="absolute inset-0 bg-paper/40" />}
    </View>
  );
}

interface SigningPadProps {
  session: FormSession;
  /** Another crew form, which each signature goes on too. */
  secondSession?: FormSession;
  /** The crew member who signs first, in place of the first unsigned one. */
  firstSignatureId: string | undefined;
}

/** The pad, with Read and its dialogs, in the language of whoever is signing. */
export function SigningPad({
  session,
  secondSession,
  firstSignatureId,
}: SigningPadProps): ReactElement {
  const sessions = useMemo<PadSessions>(
    () => (secondSession ? [session, secondSession] : [session]),
    [secondSession, session],
  );
  const current = useCurrentSigner(sessions, firstSignatureId);
  return current.signerLocale ? (
    <LocaleContext.Provider value={current.signerLocale}>
      <DialogOutlet />
      <PadLayout sessions={sessions} current={current} />
    </LocaleContext.Provider>
  ) : (
    <Waiting />
  );
}
