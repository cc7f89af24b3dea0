import { msg } from '@lingui/core/macro';
import { useMemo } from 'react';
import { useAttempt } from '../../../components';
import type { Locale } from '../../../domain/locale';
import { formatSigningProgress } from '../../../domain/services/signing';
import { joinParts } from '../../../domain/services/text';
import {
  useCompany,
  useFormRows,
  useLocale,
  useProjectDirectory,
  useService,
} from '../../../hooks';
import { useStack } from '../../../navigation';
import { useCurrentDay } from '../../forms';
import { startDayToken } from '../application/StartDayUseCase';
import { findLatestMorningRows, type MorningRows } from '../domain/morningRows';

export interface StartDayCardModel {
  label: string;
  detail: string;
  openDay(): void;
}

function describeProgress({ assessment, meeting }: MorningRows, locale: Locale): string {
  const { t } = locale;
  if (!assessment || !meeting) {
    return t(msg`Hazards, talk and signatures`);
  }
  return assessment.status === 'sent' && meeting.status === 'sent'
    ? t(msg`Sent`)
    : (formatSigningProgress(assessment.progress, locale) ?? t(msg`Not signed`));
}

/** Without `projectId`, it is for the project that was assessed last. `undefined` offers nothing. */
export function useStartDayCard(projectId: string | undefined): StartDayCardModel | undefined {
  const locale = useLocale();
  const { t } = locale;
  const stack = useStack();
  const startDay = useService(startDayToken);
  const { attempt } = useAttempt();
  const today = useCurrentDay();
  const { data: rows } = useFormRows();
  const { data: projects } = useProjectDirectory();
  const { data: company } = useCompany();

  const morningRows = useMemo(() => {
    const projectIds = projects
      ?.filter(({ id, archived, damaged }) => !archived && !damaged && id === (projectId ?? id))
      .map(({ id }) => id);
    return rows && company && findLatestMorningRows(rows, new Set(projectIds), { today, company });
  }, [company, projectId, projects, rows, today]);
  if (!morningRows) {
    return undefined;
  }

  const projectName = projects?.find(({ id }) => id === morningRows.projectId)?.name;
  return {
    label:
      morningRows.assessment && morningRows.meeting
        ? t(msg`Today’s safety forms`)
        : t(msg`Start the day`),
    detail: joinParts([!projectId && projectName, describeProgress(morningRows, locale)], '\n'),
    openDay: () =>
      attempt(t(msg`Could not start the day`), async () =>
        stack.navigate('StartDay', await startDay.execute(morningRows.projectId)),
      ),
  };
}
