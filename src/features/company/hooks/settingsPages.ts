import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import type { EditPlan } from '../../../components';
import type { Company } from '../../../domain/entities/Company';
import { useCompany, useService, type Loadable } from '../../../hooks';
import { saveSettingsToken } from '../application/SaveSettingsUseCase';

/** A page that edits the part of the company that `schema` covers. */
export function useCompanyPage<Typed extends FieldValues>(
  schema: z.ZodType<Partial<Company>, Typed>,
  asTyped: (company: Company) => NoInfer<Typed>,
): Loadable<EditPlan<Typed, Partial<Company>>> {
  const settings = useService(saveSettingsToken);
  const { data, error, refetch } = useCompany();
  return {
    error,
    refetch,
    data: data && { initial: asTyped(data), schema, save: change => settings.saveCompany(change) },
  };
}
