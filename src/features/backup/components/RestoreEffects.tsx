import { msg } from '@lingui/core/macro';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Callout, TitledGroup, Txt } from '../../../components';
import { formatInteger } from '../../../domain/locale';
import { useLocale } from '../../../hooks';
import type { RestoreChoices, RestorePlan } from '../domain/RestorePlan';
import { listPlanLines, listWarnings, type NamedItem } from '../domain/restoreText';
import { PagedItems } from './PagedItems';

interface RestoreEffectsProps {
  plan: RestorePlan;
  choices: RestoreChoices;
  isRestored: boolean;
}

const renderNamedItem = ({ name, detail }: NamedItem, index: number): ReactElement => (
  <View key={index} accessible>
    <Txt variant="strong">{name}</Txt>
    {detail ? (
      <Txt variant="small" tone="muted">
        {detail}
      </Txt>
    ) : null}
  </View>
);

/** Names each record that needs attention, and counts the rest. */
export function RestoreEffects({ plan, choices, isRestored }: RestoreEffectsProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const lines = listPlanLines(plan, choices, locale);
  return (
    <>
      {listWarnings(plan, locale).map(({ title, advice, items }) => (
        <TitledGroup key={title} title={title}>
          <Callout icon={TriangleAlert} tint="caution" text={advice} />
          <PagedItems items={items} renderItem={renderNamedItem} />
        </TitledGroup>
      ))}
      <TitledGroup title={isRestored ? t(msg`What changed`) : t(msg`What will change`)}>
        {lines.map(({ label, count }) => (
          <View key={label} accessible className="flex-row gap-4">
            <Txt className="flex-1">{label}</Txt>
            <Txt variant="strong">{formatInteger(count, locale)}</Txt>
          </View>
        ))}
        <Txt variant="small" tone="muted">
          {lines.length > 0
            ? t(msg`No form or project is deleted.`)
            : t(msg`Nothing in this file is new to this phone.`)}
        </Txt>
      </TitledGroup>
    </>
  );
}
