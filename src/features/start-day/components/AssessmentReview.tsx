import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TintTag, Txt, type Tint } from '../../../components';
import { formatFact } from '../../../domain/locale';
import type { OpenedForm } from '../../../domain/OpenedForm';
import { getPrintContext } from '../../../domain/services/presentation';
import { joinParts } from '../../../domain/services/text';
import { useLocale } from '../../../hooks';
import {
  listAllHazards,
  listSiteFacts,
  riskNames,
  unratedRiskName,
  type HazardData,
} from '../../form-types/domain';

const riskTints: Record<keyof typeof riskNames, Tint> = {
  low: 'success',
  medium: 'caution',
  high: 'alarm',
};

/** All of the assessment's content, short enough to go through with the crew. */
export function AssessmentReview({ opened }: { opened: OpenedForm }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { resolveText } = getPrintContext(opened, locale);
  const data = opened.form.data as HazardData;
  const facts = [
    { label: t(msg`PPE`), value: joinParts([...data.ppe.map(resolveText), data.otherPpe], ', ') },
    ...listSiteFacts(data, locale),
  ].filter(({ value }) => value.trim());

  return (
    <View className="-mt-2 gap-3">
      {data.task.trim() ? <Txt variant="title">{data.task.trim()}</Txt> : null}
      {listAllHazards(data).map(({ hazard, risk, control }, index) => (
        <View key={index} accessible className="gap-0.5 border-t border-border pt-3">
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Txt variant="strong" className="max-w-full grow">
              {resolveText(hazard)}
            </Txt>
            <TintTag
              label={t(risk ? riskNames[risk] : unratedRiskName)}
              tint={risk ? riskTints[risk] : 'info'}
            />
          </View>
          {resolveText(control) ? (
            <Txt variant="small" tone="muted">
              {resolveText(control)}
            </Txt>
          ) : null}
        </View>
      ))}
      {facts.length > 0 && (
        <View className="gap-1 border-t border-border pt-3">
          {facts.map(fact => (
            <Txt key={fact.label} variant="small">
              {formatFact(fact, locale)}
            </Txt>
          ))}
        </View>
      )}
    </View>
  );
}
