import { msg } from '@lingui/core/macro';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  GlyphButton,
  RowList,
  Txt,
  useRowList,
  useScrollOnFocusRequest,
} from '../../../../components';
import { formatTimestampWithOffset } from '../../../../domain/locale';
import { useLocale } from '../../../../hooks';
import { SectionSignatures } from '../../../signatures';
import { getAddendumTitle } from '../domain/addenda';
import type { Addendum } from '../domain/HazardData';
import { HazardPickList } from './HazardPickList';
import { createHazardRowKind, type HazardRowMessages } from './hazardRowKind';

const createRowMessages = (addendumNumber: number): HazardRowMessages => ({
  addLabel: msg`Add hazard to addendum ${addendumNumber}`,
  getTitle: rowNumber => msg`Hazard ${rowNumber}`,
  getRemoveLabel: rowNumber => msg`Remove addendum ${addendumNumber} hazard ${rowNumber}`,
  getRemoveQuestion: rowNumber => msg`Remove hazard ${rowNumber}?`,
  getHazardLabel: rowNumber => msg`Addendum ${addendumNumber} hazard ${rowNumber} description`,
  getRiskLabel: rowNumber => msg`Addendum ${addendumNumber} hazard ${rowNumber} risk`,
  getControlLabel: rowNumber => msg`Addendum ${addendumNumber} hazard ${rowNumber} control`,
});

interface AddendumSectionProps extends Pick<Addendum, 'id' | 'addedAt'> {
  index: number;
  onRemove(): void;
}

export function AddendumSection({
  id,
  addedAt,
  index,
  onRemove,
}: AddendumSectionProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const addendumNumber = index + 1;
  const rowKind = useMemo(
    () => createHazardRowKind(createRowMessages(addendumNumber)),
    [addendumNumber],
  );
  const list = useRowList(`data.addenda.${index}.hazards`, rowKind);
  const sectionRef = useScrollOnFocusRequest(`data.addenda.${index}.addedAt`);

  return (
    <View ref={sectionRef} collapsable={false} className="gap-3 border-t border-input pt-4">
      <View className="flex-row items-center gap-2 pl-1">
        <View className="flex-1">
          <Txt role="heading" aria-level={2} variant="title">
            {t(getAddendumTitle(addendumNumber))}
          </Txt>
          <Txt variant="small" tone="muted">
            {formatTimestampWithOffset(addedAt, locale)}
          </Txt>
        </View>
        <GlyphButton
          name={t(msg`Remove addendum ${addendumNumber}`)}
          icon={Trash2}
          size={20}
          look="quiet"
          onPress={onRemove}
        />
      </View>
      <RowList title={t(msg`New hazards`)} list={list}>
        <HazardPickList list={list} spoken={t(msg`Pick hazards for addendum ${addendumNumber}`)} />
      </RowList>
      <SectionSignatures sectionId={id} signLabel={t(msg`Sign addendum ${addendumNumber}`)} />
    </View>
  );
}
