import type { ReactElement } from 'react';
import { LinkRow, TitledGroup, type GlyphShape } from '../../../components';
import type { HistoryEntry } from '../domain/historyEntries';

interface HistoryGroupProps {
  title: string;
  icon: GlyphShape;
  entries: HistoryEntry[];
  onOpen(entryId: string): void;
}

export function HistoryGroup({
  title,
  icon,
  entries,
  onOpen,
}: HistoryGroupProps): ReactElement | null {
  if (entries.length === 0) {
    return null;
  }
  return (
    <TitledGroup title={title} bare>
      {entries.map(entry => (
        <LinkRow
          key={entry.id}
          icon={icon}
          label={entry.title}
          value={entry.description}
          onPress={() => onOpen(entry.id)}
        />
      ))}
    </TitledGroup>
  );
}
