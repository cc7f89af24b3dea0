import { zodResolver } from '@hookform/resolvers/zod';
import { msg } from '@lingui/core/macro';
import { useState } from 'react';
import { useForm, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { FocusRequests } from '../../../components';
import type { Locale } from '../../../domain/locale';
import { listCounterInitials } from '../../../domain/services/numberSeries';
import { useCompany, useLocale } from '../../../hooks';
import type { StagedBackup } from '../application/InspectBackupUseCase';
import type { BackupManifest } from '../domain/backupFormat';
import { createIdentitySchema } from '../domain/phoneIdentity';
import { getDefaultChoices, type RestoreChoices } from '../domain/RestorePlan';
import { useIdSet, type IdSet } from './useIdSet';

export interface RestoreChoicesModel {
  choices: RestoreChoices;
  ticked: IdSet;
  incomingConflicts: IdSet;
  /** Holds `role`, and `identity` for a phone that joins. */
  fields: UseFormReturn<FieldValues, unknown, RestoreChoices['identity']>;
  focus: FocusRequests;
  submitChoices(): void;
}

function createAnswerSchema(
  { counters, phone }: BackupManifest,
  locale: Locale,
): z.ZodType<RestoreChoices['identity'], FieldValues> {
  const takenInitials = [phone.initials, ...listCounterInitials(counters)];
  return z
    .discriminatedUnion(
      'role',
      [
        z.object({ role: z.literal('replace') }),
        z.object({
          role: z.literal('join'),
          identity: createIdentitySchema({ takenInitials, isRequired: true }, locale),
        }),
      ],
      { error: locale.t(msg`Choose one`) },
    )
    .transform(answer => (answer.role === 'join' ? answer.identity : answer.role));
}

/** Join or replace has no default, since two phones that both replace one would share its numbers. */
export function useRestoreChoices(
  { plan, reader }: StagedBackup,
  onConfirm: (choices: RestoreChoices) => void,
): RestoreChoicesModel {
  const locale = useLocale();
  const defaults = getDefaultChoices(plan);
  const ticked = useIdSet(defaults.tickedIds);
  const incomingConflicts = useIdSet(defaults.incomingConflictIds);
  const [focus] = useState(() => new FocusRequests());
  const schema = createAnswerSchema(reader.manifest, locale);
  const fields = useForm<FieldValues, unknown, RestoreChoices['identity']>({
    defaultValues: {
      role: plan.identityQuestion === 'join' ? 'join' : null,
      identity: { yourName: useCompany().data?.yourName ?? '', initials: '' },
    },
    resolver: zodResolver(schema),
  });
  const choices = {
    ...defaults,
    tickedIds: ticked.ids,
    incomingConflictIds: incomingConflicts.ids,
  };
  const submitAnswer = fields.handleSubmit(
    identity => onConfirm({ ...choices, identity }),
    () =>
      focus.request(schema.safeParse(fields.getValues()).error?.issues[0]?.path.join('.') ?? ''),
  );
  return {
    choices,
    ticked,
    incomingConflicts,
    fields,
    focus,
    submitChoices: plan.identityQuestion ? submitAnswer : () => onConfirm(choices),
  };
}
