import { msg, plural } from '@lingui/core/macro';
import { useQuery } from '@tanstack/react-query';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { idGeneratorToken } from '../../../application/sharedTokens';
import { PushButton, useFieldValue, type RowListControl } from '../../../components';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import type { CrewMember } from '../../../domain/entities/Signature';
import { cacheKeys, useLocale, useService } from '../../../hooks';
import { findPreviousCrewToken } from '../application/findPreviousCrew';
import { excludeListedMembers } from '../domain/excludeListedMembers';

interface PreviousCrewButtonProps {
  form: FieldForm;
  list: RowListControl<CrewMember>;
}

/** Appends the previous form's crew. Hidden when that would add nobody. */
export function PreviousCrewButton({ form, list }: PreviousCrewButtonProps): ReactNode {
  const { t } = useLocale();
  const findPreviousCrew = useService(findPreviousCrewToken);
  const newId = useService(idGeneratorToken);
  const listedMembers: CrewMember[] = useFieldValue(list.name);
  const { data: previousCrew } = useQuery({
    queryKey: cacheKeys.visit(`previousCrew/${form.id}/${form.projectId}`),
    queryFn: () => findPreviousCrew(form),
    gcTime: 0,
  });
  const newMembers = excludeListedMembers(
    previousCrew?.members ?? [],
    listedMembers.map(({ name }) => name),
  );
  if (!previousCrew || newMembers.length === 0) {
    return null;
  }
  const { formNumber } = previousCrew;
  const nameCount = newMembers.length;
  return (
    <PushButton
      label={t(
        formNumber === null
          ? msg`${plural(nameCount, { one: 'Add # name from the project’s crew', other: 'Add # names from the project’s crew' })}`
          : msg`${plural(nameCount, { one: `Add # name from ${formNumber}`, other: `Add # names from ${formNumber}` })}`,
      )}
      icon={Users}
      look="tinted"
      className="max-w-full grow"
      onPress={() => list.addRows(newMembers.map(member => ({ ...member, signatureId: newId() })))}
    />
  );
}
