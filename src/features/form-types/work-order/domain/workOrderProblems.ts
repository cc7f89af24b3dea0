import { msg } from '@lingui/core/macro';
import type { FieldProblem } from '../../../../domain/FormDefinition';
import { limits } from '../../../../domain/limits';
import { formatDecimal, type Message } from '../../../../domain/locale';
import { sumOneLine } from './lineSums';
import { computeDeposit, computeTotals } from './totals';
import type { WorkOrderData } from './WorkOrderData';

const lineLimitMessage: Message = locale =>
  msg`This line comes to over the limit of ${{ limit: formatDecimal(limits.amount, locale) }}`;

const listOversizedLines = (data: WorkOrderData): FieldProblem[] =>
  (['items', 'labour'] as const).flatMap(listName =>
    data[listName].flatMap((line, index) =>
      sumOneLine(line).hasOversizedLine
        ? [{ path: `${listName}.${index}.rate`, message: lineLimitMessage }]
        : [],
    ),
  );

function listDepositProblems(data: WorkOrderData): FieldProblem[] {
  const path = 'depositAmount';
  if (data.depositPct && data.depositAmount) {
    return [{ path, message: msg`Enter a percentage or an amount, not both` }];
  }
  return computeDeposit(data).gt(computeTotals(data).total)
    ? [{ path, message: msg`Cannot be more than the total` }]
    : [];
}

export function listWorkOrderProblems(data: WorkOrderData): FieldProblem[] {
  const { hasOversizedLine, excessPaths } = computeTotals(data);
  return [
    ...(data.kind === 'quote' ? listDepositProblems(data) : []),
    ...(hasOversizedLine ? listOversizedLines(data) : []),
    ...excessPaths.map(path => ({
      path,
      message:
        path === 'discount'
          ? msg`Cannot be more than the subtotal`
          : msg`The discount and credits cannot be more than the subtotal`,
    })),
  ];
}
