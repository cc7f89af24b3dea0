import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { catalogToken } from '../../../application/sharedTokens';
import type { FormRow } from '../../../domain/entities/FormRow';
import { useService } from '../../../hooks';

export interface FormSelection {
  /** `undefined` unless the list is in selection mode. */
  selectedIds: ReadonlySet<string> | undefined;
  /** The selected forms that still exist, oldest first. */
  selectedRows: FormRow[];
  startSelecting(): void;
  stopSelecting(): void;
  /** Starts selection mode if necessary. */
  toggleForm(formId: string): void;
  /** Adds the listed forms. A confidential one is only ever selected by itself. */
  selectListed(): void;
}

/** The selection outlives a change of search or filter, so it may hold forms that are not listed. */
export function useFormSelection(
  allRows: FormRow[] | undefined,
  listedRows: FormRow[] = [],
): FormSelection {
  const catalog = useService(catalogToken);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  const isSelecting = selectedIds !== undefined;

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(undefined);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return {
    selectedIds,
    selectedRows: useMemo(
      () => (selectedIds && allRows?.filter(({ id }) => selectedIds.has(id)).reverse()) ?? [],
      [allRows, selectedIds],
    ),
    startSelecting: () => setSelectedIds(new Set()),
    stopSelecting: () => setSelectedIds(undefined),
    toggleForm: useCallback(formId => {
      // The keyboard of a search would cover the selection's buttons.
      Keyboard.dismiss();
      setSelectedIds(current => {
        const next = new Set(current);
        return next.delete(formId) ? next : next.add(formId);
      });
    }, []),
    selectListed: () => {
      const rows = listedRows.filter(row => !row.damaged && !catalog.of(row.type).isConfidential);
      setSelectedIds(new Set([...(selectedIds ?? []), ...rows.map(({ id }) => id)]));
    },
  };
}
