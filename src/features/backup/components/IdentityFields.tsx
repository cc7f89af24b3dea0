import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { TextField } from '../../../components';
import { useLocale } from '../../../hooks';
import { normalizeInitials } from '../domain/phoneIdentity';

/** `namePrefix` is the path of a `PhoneIdentity` in the form, with its trailing dot. */
export function IdentityFields({ namePrefix = '' }: { namePrefix?: string }): ReactElement {
  const { t } = useLocale();
  const initials = normalizeInitials(useWatch({ name: `${namePrefix}initials` }));
  return (
    <>
      <TextField name={`${namePrefix}yourName`} label={t(msg`Your name`)} autoCapitalize="words" />
      <TextField
        name={`${namePrefix}initials`}
        label={t(msg`Your initials`)}
        hint={
          initials
            ? t(msg`This phone’s numbers will look like WO-${initials}-0001.`)
            : t(msg`They go in this phone’s form numbers, as in WO-MK-0001.`)
        }
        autoCapitalize="characters"
        autoCorrect={false}
        limit={12}
      />
    </>
  );
}
