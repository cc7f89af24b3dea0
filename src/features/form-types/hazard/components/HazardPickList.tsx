import { msg } from '@lingui/core/macro';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement } from 'react';
import {
  ActionBar,
  FullSheet,
  PushButton,
  ScrollBody,
  TickRow,
  useEditorScope,
  type RowListControl,
} from '../../../../components';
import { foldText, oneLine } from '../../../../domain/services/text';
import { useLocale } from '../../../../hooks';
import { commonHazards, type CommonHazard } from '../../commonHazards';
import type { HazardRow } from '../domain/HazardData';

interface HazardPickListProps {
  list: RowListControl<HazardRow>;
  /** The button's accessible name, if the form has several lists. */
  spoken?: string;
}

/** A button that opens the pick-list. Done appends the selection as unrated rows. */
export function HazardPickList({ list, spoken }: HazardPickListProps): ReactElement {
  const { t } = useLocale();
  const { resolveText } = useEditorScope();
  const [isOpen, setIsOpen] = useState(false);
  const [selection, setSelection] = useState<CommonHazard[]>([]);
  const listedHazards = new Set(
    list.rows().map(({ hazard }) => foldText(oneLine(resolveText(hazard)))),
  );
  const isListed = ({ hazard }: CommonHazard): boolean =>
    listedHazards.has(foldText(resolveText(hazard)));

  const closeSheet = (): void => setIsOpen(false);
  const cancelSelection = (): void => {
    setSelection([]);
    closeSheet();
  };
  const setSelected = (option: CommonHazard, isSelected: boolean): void =>
    setSelection(current =>
      isSelected ? [...new Set([...current, option])] : current.filter(other => other !== option),
    );
  const appendSelection = (): void => {
    if (selection.length > 0) {
      list.addRows(selection.map(({ hazard, control }) => ({ hazard, risk: null, control })));
      setSelection([]);
    }
  };

  return (
    <>
      <PushButton
        label={t(msg`Pick hazards`)}
        name={spoken}
        icon={ListChecks}
        look="tinted"
        className="max-w-full grow"
        onPress={() => setIsOpen(true)}
      />
      <FullSheet
        open={isOpen}
        title={t(msg`Common hazards`)}
        onClose={cancelSelection}
        onClosed={appendSelection}
      >
        <ScrollBody className="gap-3 p-4">
          {commonHazards.map(option => (
            <TickRow
              key={option.hazard.key}
              label={resolveText(option.hazard)}
              hint={isListed(option) ? t(msg`Already on this form`) : resolveText(option.control)}
              on={isListed(option) || selection.includes(option)}
              disabled={isListed(option)}
              onChange={isSelected => setSelected(option, isSelected)}
            />
          ))}
        </ScrollBody>
        <ActionBar>
          <PushButton label={t(msg`Done`)} className="grow" onPress={closeSheet} />
        </ActionBar>
      </FullSheet>
    </>
  );
}
