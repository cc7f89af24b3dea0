import { msg } from '@lingui/core/macro';
import Hash from 'lucide-react-native/icons/hash';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Callout, ChoiceField, TitledGroup, Txt, useChoices } from '../../../components';
import { useLocale } from '../../../hooks';
import type { RestorePlan } from '../domain/RestorePlan';
import { IdentityFields } from './IdentityFields';

const roleLabels = { replace: msg`It replaces that phone`, join: msg`It joins that phone` };

export function IdentityQuestion({ plan }: { plan: RestorePlan }): ReactElement {
  const { t } = useLocale();
  const roleChoices = useChoices(roleLabels);
  const role = useWatch({ name: 'role' });
  return (
    <TitledGroup title={t(msg`This phone`)}>
      {plan.identityQuestion === 'joinOrReplace' && (
        <ChoiceField
          name="role"
          label={t(msg`Does this phone replace the one that made the backup?`)}
          hint={t(msg`Join if both phones stay in use.`)}
          choices={roleChoices}
        />
      )}
      {role === 'join' && <IdentityFields namePrefix="identity." />}
      {role === 'replace' && (
        <>
          {plan.nextNumbers.length > 0 && (
            <Txt>{t(msg`Next numbers: ${{ numbers: plan.nextNumbers.join(', ') }}`)}</Txt>
          )}
          <Callout
            icon={Hash}
            tint="caution"
            text={t(
              msg`The old phone may have issued more numbers since this backup. If so, raise them in Settings, under Form numbers.`,
            )}
          />
        </>
      )}
    </TitledGroup>
  );
}
