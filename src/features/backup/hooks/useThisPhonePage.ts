import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import type { EditPlan } from '../../../components';
import {
  cacheKeys,
  together,
  useCompany,
  useLocale,
  useService,
  type Loadable,
} from '../../../hooks';
import { phoneRegistryToken } from '../application/backupTokens';
import { createIdentitySchema, type PhoneIdentity } from '../domain/phoneIdentity';

export function useThisPhonePage(): Loadable<EditPlan<PhoneIdentity, PhoneIdentity>> {
  const locale = useLocale();
  const registry = useService(phoneRegistryToken);
  const phones = useQuery({
    queryKey: cacheKeys.visit(useId()),
    queryFn: () => registry.listKnownPhones(),
    gcTime: 0,
  });
  const { data, ...state } = together({ company: useCompany(), phones });
  const takenInitials =
    data?.phones
      .map(({ initials }) => initials)
      .filter(initials => initials !== data.company.initials) ?? [];
  return {
    ...state,
    data: data && {
      initial: { yourName: data.company.yourName, initials: data.company.initials },
      schema: createIdentitySchema({ takenInitials, isRequired: false }, locale),
      save: identity => registry.saveIdentity(identity),
    },
  };
}
