import { msg } from '@lingui/core/macro';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GlyphButton, PinnedTextScope, PushButton, TickRow, Txt } from '../../../components';
import { formatFact } from '../../../domain/locale';
import { joinParts, shorten } from '../../../domain/services/text';
import { useLocale } from '../../../hooks';
import type { PadPart, PadParts } from '../hooks/usePadParts';
import { ReadSheet } from './ReadSheet';

const maxDetailCount = 2;
const maxDetailLength = 140;
const maxHintLength = 26;

function SinglePart({ part }: { part: PadPart }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const [isReading, setIsReading] = useState(false);
  return (
    <View className="flex-row flex-wrap items-center gap-2 pb-2 pt-1">
      <View className="grow basis-48">
        <Txt variant="strong">
          {t(msg`Signing as: ${{ role: t(part.mainPart.definition.signedBy.roleName) }}`)}
        </Txt>
        {part.keyDetails.slice(0, maxDetailCount).map(({ label, value }) => (
          <Txt key={label} variant="label">
            {formatFact({ label, value: shorten(value, maxDetailLength) }, locale)}
          </Txt>
        ))}
        {part.heading.statement ? (
          <Txt variant="small" tone="muted">
            {part.heading.statement}
          </Txt>
        ) : null}
      </View>
      <PushButton
        label={t(msg`Read`)}
        icon={BookOpenText}
        look="tinted"
        onPress={() => setIsReading(true)}
      />
      <ReadSheet part={part} open={isReading} onClose={() => setIsReading(false)} />
    </View>
  );
}

interface PartOptionProps {
  part: PadPart;
  onChange(isSelected: boolean): void;
}

function PartOption({ part, onChange }: PartOptionProps): ReactElement {
  const { t } = useLocale();
  const [isReading, setIsReading] = useState(false);
  const title = part.partTitle ?? part.heading.name;
  const detail = part.isSigned ? t(msg`Signed`) : part.keyDetails[0]?.value;
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <TickRow
          label={title}
          hint={shorten(joinParts([part.heading.number, detail]), maxHintLength)}
          on={part.isSelected}
          onChange={onChange}
        />
      </View>
      <GlyphButton
        name={t(msg`Read ${title}`)}
        icon={BookOpenText}
        look="tinted"
        onPress={() => setIsReading(true)}
      />
      <ReadSheet part={part} open={isReading} onClose={() => setIsReading(false)} />
    </View>
  );
}

/** What the signature goes on. With several parts, the signer can read and deselect each. */
export function PadSubject({
  parts,
  selectPart,
}: Pick<PadParts, 'parts' | 'selectPart'>): ReactElement {
  const { t } = useLocale();
  const [firstPart] = parts;
  if (firstPart && parts.length === 1) {
    return <SinglePart part={firstPart} />;
  }
  return (
    <View className="gap-1 py-1">
      {/* Larger text would scroll a ticked part out of the signer's sight. */}
      <PinnedTextScope>
        {parts.map(part => (
          <PartOption
            key={part.key}
            part={part}
            onChange={isSelected => selectPart(part.key, isSelected)}
          />
        ))}
      </PinnedTextScope>
      {!parts.some(({ isSelected }) => isSelected) && (
        <Txt role="alert" aria-live="polite" variant="small" tone="destructive">
          {t(msg`Tick what you are signing.`)}
        </Txt>
      )}
    </View>
  );
}
