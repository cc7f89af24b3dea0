import { useQuery } from '@tanstack/react-query';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { idGeneratorToken } from '../../../application/sharedTokens';
import { PushButton, type RowListControl } from '../../../components';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import type { CrewMember } from '../../../domain/entities/Signature';
import { countText } from '../../../domain/services/text';
import { cacheKeys, useService } from '../../../hooks';
import { findPreviousCrewToken } from '../application/findPreviousCrew';
import { excludeListedMembers } from '../domain/excludeListedMembers';

interface PreviousCrewButtonProps {
  form: FieldForm;
  list: RowListControl<CrewMember>;
}

/** Appends the previous form's crew. Hidden when that would add nobody. */
export function PreviousCrewButton({ form, list }: PreviousCrewButtonProps): ReactNode {
  const findPreviousCrew = useService(findPreviousCrewToken);
  const newId = useService(idGeneratorToken);
  const listedMembers: CrewMember[] = useWatch({ name: list.name });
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
  return (
    <PushButton
      label={`Add ${countText(newMembers.length, 'name')} from ${previousCrew.formNumber}`}
      icon={Users}
      look="tinted"
      className="max-w-full grow"
      onPress={() => list.addRows(newMembers.map(member => ({ ...member, signatureId: newId() })))}
    />
  );
}
