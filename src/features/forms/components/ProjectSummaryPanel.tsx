import { msg, plural } from '@lingui/core/macro';
import Archive from 'lucide-react-native/icons/archive';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Callout, Glyph, Txt } from '../../../components';
import type { FormRow } from '../../../domain/entities/FormRow';
import type { JobProject } from '../../../domain/entities/JobProject';
import { formatInteger, type Message } from '../../../domain/locale';
import { formatAddressLine } from '../../../domain/services/listing';
import { joinParts } from '../../../domain/services/text';
import { useLocale } from '../../../hooks';
import type { FormSubset } from '../domain/projectOverview';

/** Each label is shown under its count. */
const subsetLabels: { subset: FormSubset; getLabel(count: number): Message }[] = [
  { subset: 'all', getLabel: count => msg`${plural(count, { one: 'form', other: 'forms' })}` },
  {
    subset: 'unsent',
    getLabel: count => msg`${plural(count, { one: 'unsent', other: 'unsent' })}`,
  },
  {
    subset: 'awaiting',
    getLabel: count => msg`${plural(count, { one: 'open RFI', other: 'open RFIs' })}`,
  },
];

interface CountTileProps {
  count: number;
  label: string;
  isSelected: boolean;
  onPress(): void;
}

function CountTile({ count, label, isSelected, onPress }: CountTileProps): ReactElement {
  const locale = useLocale();
  return (
    <Pressable
      role="radio"
      aria-label={`${formatInteger(count, locale)} ${label}`}
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-w-[30%] grow rounded-2xl border p-3 active:opacity-70 ${isSelected ? 'border-primary bg-accent' : 'border-border bg-card'}`}
    >
      <Txt variant="screenTitle" tone={isSelected ? 'onAccent' : 'foreground'}>
        {formatInteger(count, locale)}
      </Txt>
      <Txt variant="label" tone={isSelected ? 'onAccent' : 'muted'}>
        {label}
      </Txt>
    </Pressable>
  );
}

interface ProjectSummaryPanelProps {
  project: JobProject;
  subsets: Record<FormSubset, FormRow[]>;
  selectedSubset: FormSubset;
  onSelectSubset(subset: FormSubset): void;
}

/** The project's details, and its counts, each of which filters the list. */
export function ProjectSummaryPanel({
  project,
  subsets,
  selectedSubset,
  onSelectSubset,
}: ProjectSummaryPanelProps): ReactElement {
  const { t } = useLocale();
  const details = joinParts(
    [
      formatAddressLine(project.siteAddress),
      project.jobNumber && t(msg`Job ${{ jobNumber: project.jobNumber }}`),
    ],
    '\n',
  );
  return (
    <View className="gap-3 pt-4">
      {project.archived && (
        <Callout
          icon={Archive}
          text={t(
            msg`This project is archived, so New Form and Move leave it out. Unarchive it under More.`,
          )}
        />
      )}
      {details ? (
        <View className="flex-row items-center gap-2 px-1">
          {project.siteAddress ? <Glyph icon={MapPin} size={16} colour="muted-foreground" /> : null}
          <Txt variant="small" tone="muted" className="flex-1">
            {details}
          </Txt>
        </View>
      ) : null}
      {subsets.all.length > 0 && (
        <View role="radiogroup" aria-label={t(msg`Show`)} className="flex-row flex-wrap gap-2">
          {subsetLabels.map(({ subset, getLabel }) => (
            <CountTile
              key={subset}
              count={subsets[subset].length}
              label={t(getLabel(subsets[subset].length))}
              isSelected={subset === selectedSubset}
              onPress={() => onSelectSubset(subset)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
