import { msg } from '@lingui/core/macro';
import Big from 'big.js';
import { getNumericValue, type NumericInput } from '../../../../domain/entities/NumericInput';
import type { FieldProblem } from '../../../../domain/FormDefinition';
import { formatDecimal, type Locale } from '../../../../domain/locale';
import type { Fact } from '../../../../domain/PdfBlock';
import { sumAmounts, toDecimal, toExactAmount } from '../../../../domain/services/ExactAmount';
import { normalizeName } from '../../../../domain/services/signing';
import type { WorkerHours } from './DailyReportData';

const hoursPerDay = 24;

export interface HourTotals {
  regular: Big;
  overtime: Big;
  total: Big;
}

const sumInputs = (inputs: NumericInput[]): Big =>
  toDecimal(sumAmounts(inputs.map(toExactAmount))).round(2, Big.roundHalfUp);

/** Each kind is summed exactly and rounded once to two decimals. `total` adds the two as they print. */
export function sumHours(workers: WorkerHours[]): HourTotals {
  const regular = sumInputs(workers.map(worker => worker.regularHours));
  const overtime = sumInputs(workers.map(worker => worker.overtimeHours));
  return { regular, overtime, total: regular.plus(overtime) };
}

export const hasHours = ({ regularHours, overtimeHours }: WorkerHours): boolean =>
  getNumericValue(regularHours) !== null || getNumericValue(overtimeHours) !== null;

/** The last fact is the total. */
export function listHourFacts(workers: WorkerHours[], locale: Locale): Fact[] {
  const { regular, overtime, total } = sumHours(workers);
  return [
    { label: locale.t(msg`Regular hours`), value: formatDecimal(regular, locale) },
    { label: locale.t(msg`Overtime hours`), value: formatDecimal(overtime, locale) },
    { label: locale.t(msg`Total hours`), value: formatDecimal(total, locale) },
  ];
}

export const listHourProblems = (workers: WorkerHours[]): FieldProblem[] =>
  workers.flatMap((worker, index) => {
    const { regular, total } = sumHours([worker]);
    const cellName = regular.gt(hoursPerDay) ? 'regularHours' : 'overtimeHours';
    return total.gt(hoursPerDay)
      ? [{ path: `workers.${index}.${cellName}`, message: msg`Cannot be over 24 hours in a day` }]
      : [];
  });

export function reviewWorkers(workers: WorkerHours[]): FieldProblem[] {
  const normalizedNames = workers.map(({ name }) => normalizeName(name));
  return workers.flatMap((worker, index) => {
    const name = worker.name.trim();
    const namePath = `workers.${index}.name`;
    if (!name) {
      return hasHours(worker)
        ? [
            {
              path: namePath,
              message: msg`Worker ${{ rowNumber: index + 1 }} has hours but no name.`,
            },
          ]
        : [];
    }
    if (normalizedNames.indexOf(normalizeName(name)) < index) {
      return [{ path: namePath, message: msg`${name} is listed more than once.` }];
    }
    return hasHours(worker)
      ? []
      : [{ path: `workers.${index}.regularHours`, message: msg`${name} has no hours.` }];
  });
}

/** Gives each named worker with blank hours those of the first who has any. */
export function copyFirstHours(workers: WorkerHours[]): WorkerHours[] {
  const source = workers.find(hasHours);
  return workers.map(worker =>
    source && worker.name.trim() && worker.regularHours === null && worker.overtimeHours === null
      ? { ...source, name: worker.name }
      : worker,
  );
}
