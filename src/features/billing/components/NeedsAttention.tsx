import { msg } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import FilePlus from 'lucide-react-native/icons/file-plus';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Glyph, GroupHeading, PushButton, Txt } from '../../../components';
import type { FilterRowProps } from '../../../domain/FormListFilter';
import { formatFact, formatInteger } from '../../../domain/locale';
import { joinParts } from '../../../domain/services/text';
import { useLocale } from '../../../hooks';
import { useStack } from '../../../navigation';
import { listAttentionGroups, type AttentionGroup } from '../domain/attentionGroups';

const countStyles = {
  normal: { box: 'border-input bg-card', tone: 'foreground' },
  urgent: { box: 'border-destructive bg-alarm', tone: 'alarm' },
  active: { box: 'border-primary bg-primary', tone: 'onPrimary' },
} as const;

interface AttentionCountProps {
  group: AttentionGroup;
  isActive: boolean;
  onPress(): void;
}

function AttentionCount({ group, isActive, onPress }: AttentionCountProps): ReactElement {
  const locale = useLocale();
  const label = locale.t(group.filter.label);
  const value = joinParts([formatInteger(group.rowCount, locale), group.amount]);
  const inactiveStyle = group.filter.isUrgent ? countStyles.urgent : countStyles.normal;
  const { box, tone } = isActive ? countStyles.active : inactiveStyle;
  return (
    <Pressable
      role="checkbox"
      aria-label={formatFact({ label, value }, locale)}
      aria-checked={isActive}
      onPress={() => onPress()}
      className={`min-h-12 max-w-full grow flex-row items-center justify-between gap-1 rounded-xl border px-3 py-1.5 active:opacity-70 ${box}`}
    >
      <View className="shrink">
        <Txt variant="tag" tone={tone}>
          {label}
        </Txt>
        <Txt variant="strong" tone={tone}>
          {value}
        </Txt>
      </View>
      {isActive && <Glyph icon={Check} size={16} colour="primary-foreground" />}
    </Pressable>
  );
}

/** The counts above the forms list, each a filter. Absent when all are zero. */
export function NeedsAttention({ rows, today, activeFilter, onChange }: FilterRowProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const stack = useStack();
  const groups = useMemo(() => listAttentionGroups(rows, today, locale), [locale, rows, today]);
  const isActiveFilterEmpty =
    activeFilter !== null && !groups.some(({ filter }) => filter === activeFilter);

  // An empty count is not shown, so its filter could not be turned off.
  useEffect(() => {
    if (isActiveFilterEmpty) {
      onChange(null);
    }
  }, [isActiveFilterEmpty, onChange]);

  return (
    groups.length > 0 && (
      <View className="gap-2 pt-3">
        <GroupHeading title={t(msg`Needs attention`)} />
        <View
          role="group"
          aria-label={t(msg`Needs attention`)}
          className="flex-row flex-wrap gap-2"
        >
          {groups.map(group => (
            <AttentionCount
              key={group.filter.id}
              group={group}
              isActive={group.filter === activeFilter}
              onPress={() => onChange(group.filter === activeFilter ? null : group.filter)}
            />
          ))}
        </View>
        {activeFilter?.id === 'unbilled' && (
          <PushButton
            label={t(msg`Create invoice`)}
            icon={FilePlus}
            look="tinted"
            onPress={() => stack.navigate('NewInvoice', {})}
          />
        )}
      </View>
    )
  );
}
