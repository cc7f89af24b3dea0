import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TickRow, TitledGroup, Txt } from '../../../components';
import type { FieldConflict } from '../../../domain/merge/FieldConflict';
import { joinParts } from '../../../domain/services/text';
import { useLocale } from '../../../hooks';
import { listDeletedRecords, type RestorePlan } from '../domain/RestorePlan';
import type { IdSet } from '../hooks/useIdSet';
import type { RestoreChoicesModel } from '../hooks/useRestoreChoices';
import { PagedItems } from './PagedItems';

function ConflictChoice({
  conflict,
  incoming,
}: {
  conflict: FieldConflict;
  incoming: IdSet;
}): ReactElement {
  const { t } = useLocale();
  const { id, label, localText, incomingText } = conflict;
  return (
    <View role="group" aria-label={label} className="gap-1">
      <Txt variant="strong">{label}</Txt>
      <TickRow
        label={localText}
        hint={t(msg`On this phone`)}
        on={!incoming.ids.has(id)}
        onChange={() => incoming.setIncluded(id, false)}
      />
      <TickRow
        label={incomingText}
        hint={t(msg`In the file`)}
        on={incoming.ids.has(id)}
        onChange={() => incoming.setIncluded(id, true)}
      />
    </View>
  );
}

/** The questions that a restore asks about single fields and records. */
export function RestoreDecisions({
  plan,
  model,
}: {
  plan: RestorePlan;
  model: RestoreChoicesModel;
}): ReactElement {
  const { t } = useLocale();
  const deletedRecords = listDeletedRecords(plan);
  return (
    <>
      {plan.conflicts.length > 0 && (
        <TitledGroup title={t(msg`Which is right?`)}>
          <Txt variant="small" tone="muted">
            {t(msg`This phone and the file differ on these. Tick the one that is right.`)}
          </Txt>
          <PagedItems
            items={plan.conflicts}
            renderItem={conflict => (
              <ConflictChoice
                key={conflict.id}
                conflict={conflict}
                incoming={model.incomingConflicts}
              />
            )}
          />
        </TitledGroup>
      )}
      {deletedRecords.length > 0 && (
        <TitledGroup title={t(msg`Deleted on this phone`)}>
          <Txt variant="small" tone="muted">
            {t(msg`Tick any that you want back.`)}
          </Txt>
          <PagedItems
            items={deletedRecords}
            renderItem={({ id, name, title, hasUnseenChanges }) => (
              <TickRow
                key={id}
                label={name}
                hint={joinParts([
                  title,
                  hasUnseenChanges && t(msg`Has changes that this phone never saw`),
                ])}
                on={model.ticked.ids.has(id)}
                onChange={isTicked => model.ticked.setIncluded(id, isTicked)}
              />
            )}
          />
        </TitledGroup>
      )}
    </>
  );
}
