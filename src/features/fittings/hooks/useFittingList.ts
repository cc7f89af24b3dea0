import { msg } from '@lingui/core/macro';
import { useContext, useMemo, useRef, useState } from 'react';
import {
  FocusContext,
  useAttempt,
  useEditorScope,
  useFieldStore,
  useFocusRequest,
  useFormPrompts,
  useRowList,
  type RowKind,
} from '../../../components';
import type { Locale } from '../../../domain/locale';
import type { LengthUnit } from '../../../domain/services/lengthUnits';
import { useService } from '../../../hooks';
import { sharePieceListToken } from '../application/SharePieceListUseCase';
import {
  copyFitting,
  createFitting,
  fittingTypeNames,
  hasEnteredValues,
  type Fitting,
  type FittingType,
} from '../domain/Fitting';
import { listDimensionFields } from '../domain/fittingFields';
import type { FittingOrder } from '../domain/FittingOrder';
import { summarizeFitting } from '../domain/fittingText';
import { validateFitting } from '../domain/fittingValidation';
import { startFitting, startNextPiece } from '../domain/startFitting';
import { useSizeLocale } from './useSizeLocale';

/** What the full-screen sheet shows. One modal serves all three, since iOS presents one at a time. */
export type SheetContent =
  | { kind: 'typeGrid'; previousFitting?: Fitting }
  | { kind: 'allFittings' }
  | { kind: 'editor'; index: number; isNew: boolean };

export interface FittingListModel {
  rowKeys: string[];
  /** `undefined` while the sheet is closed. */
  sheet: SheetContent | undefined;
  sheetTitle: string;
  showTypeGrid(): void;
  /** Continues from the open fitting, or else the last. An invalid one shows its first error. */
  showNextPieceGrid(): void;
  showAllFittings(): void;
  closeSheet(): void;
  addFitting(type: FittingType): void;
  editFitting(index: number): void;
  duplicateFitting(index: number): void;
  removeFitting(index: number): void;
  sharePieceList(): void;
}

/** Fittings are edited in a sheet, so the row kind has no inline cells. */
const createRowKind = (lengthUnit: LengthUnit): RowKind<Fitting> => ({
  messages: {
    addLabel: msg`Add fitting`,
    getTitle: rowNumber => msg`Fitting ${rowNumber}`,
    getRemoveLabel: rowNumber => msg`Remove fitting ${rowNumber}`,
    getRemoveQuestion: rowNumber => msg`Remove fitting ${rowNumber}?`,
  },
  cells: [],
  Fields: () => null,
  blank: () => createFitting('rectangularElbow'),
  summary: (fitting, { locale }) =>
    hasEnteredValues(fitting) ? summarizeFitting(fitting, { ...locale, lengthUnit }) : '',
});

function getSheetTitle(
  sheet: SheetContent | undefined,
  fittings: Fitting[],
  { t }: Locale,
): string {
  if (sheet?.kind === 'typeGrid') {
    return t(msg`Choose a fitting`);
  }
  const editedFitting = sheet?.kind === 'editor' ? fittings[sheet.index] : undefined;
  return editedFitting ? t(fittingTypeNames[editedFitting.type]) : t(msg`Fittings`);
}

/** `name` is the field name of the array of fittings. */
export function useFittingList(name: string): FittingListModel {
  const locale = useSizeLocale();
  const rowKind = useMemo(() => createRowKind(locale.lengthUnit), [locale.lengthUnit]);
  const list = useRowList(name, rowKind);
  const { getValue } = useFieldStore();
  const { formId } = useEditorScope();
  const sharePieceList = useService(sharePieceListToken);
  const prompts = useFormPrompts();
  const { attempt } = useAttempt();
  const focus = useContext(FocusContext);
  const [sheet, setSheet] = useState<SheetContent>();
  /** True from the tap that appends a fitting until its editor closes. */
  const isAppending = useRef(false);

  const editFitting = (index: number): void => setSheet({ kind: 'editor', index, isNew: false });

  // Preview and E-mail request focus on the first invalid field, which may be in a closed fitting.
  useFocusRequest([name], fieldName => {
    const index = parseInt(fieldName.slice(name.length + 1), 10);
    if (sheet?.kind !== 'editor' || sheet.index !== index) {
      editFitting(index);
    }
  });

  const appendFitting = async (fitting: Fitting, isNew: boolean): Promise<void> => {
    // The second tap of a double tap can arrive before the editor's modal covers the button.
    if (isAppending.current) {
      return;
    }
    isAppending.current = true;
    const index = list.rows().length;
    if (!(await list.addRows([fitting]))) {
      isAppending.current = false;
      return;
    }
    const firstBlankField = listDimensionFields(fitting).find(
      ({ key, whenBlank }) => whenBlank !== 'default' && fitting[key] === null,
    );
    if (isNew && firstBlankField) {
      focus.request(`${name}.${index}.${firstBlankField.key}`);
    }
    setSheet({ kind: 'editor', index, isNew });
  };

  return {
    rowKeys: list.keys,
    sheet,
    sheetTitle: getSheetTitle(sheet, list.rows(), locale),
    showTypeGrid: () => setSheet({ kind: 'typeGrid' }),
    showNextPieceGrid: () => {
      const index = sheet?.kind === 'editor' ? sheet.index : list.rows().length - 1;
      const previousFitting = list.rows()[index];
      const [error] = previousFitting ? validateFitting(previousFitting) : [];
      if (error) {
        focus.request(`${name}.${index}.${error.key}`);
      } else {
        isAppending.current = false;
        setSheet({ kind: 'typeGrid', previousFitting });
      }
    },
    showAllFittings: () => setSheet({ kind: 'allFittings' }),
    closeSheet: () => {
      isAppending.current = false;
      setSheet(undefined);
      if (sheet?.kind === 'editor' && sheet.isNew) {
        const fitting = list.rows()[sheet.index];
        if (fitting && !hasEnteredValues(fitting)) {
          list.removeRow(sheet.index);
        }
      }
    },
    addFitting: type => {
      const order = getValue<FittingOrder>('data');
      const previous = sheet?.kind === 'typeGrid' && sheet.previousFitting;
      appendFitting(
        previous ? startNextPiece(type, previous, order) : startFitting(type, order),
        true,
      );
    },
    editFitting,
    duplicateFitting: index => {
      const fitting = list.rows()[index];
      if (fitting) {
        appendFitting(copyFitting(fitting), false);
      }
    },
    removeFitting: list.removeRow,
    sharePieceList: () =>
      attempt(locale.t(msg`Could not share the piece list`), () =>
        sharePieceList.execute(formId, prompts),
      ),
  };
}
