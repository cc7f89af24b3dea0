import { msg } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { catalogToken } from '../../../application/sharedTokens';
import { TicksField, TitledGroup, Txt } from '../../../components';
import type { JobProject, SiteContact } from '../../../domain/entities/JobProject';
import { useLocale, useService } from '../../../hooks';

/** Edits the choices made with "Use for every…". A project with none shows nothing. */
export function StandingRecipients(): ReactNode {
  const { t } = useLocale();
  const contacts: SiteContact[] = useWatch({ name: 'contacts' });
  const recipientsByType: JobProject['standingRecipients'] = useWatch({
    name: 'standingRecipients',
  });
  const definitions = useService(catalogToken).all.filter(({ type }) => type in recipientsByType);
  const choices = contacts
    .filter(({ email }) => email)
    .map(({ id, name, email }) => ({ value: id, label: name || email }));
  return (
    definitions.length > 0 &&
    choices.length > 0 && (
      <TitledGroup title={t(msg`Usual recipients`)}>
        <Txt variant="small" tone="muted">
          {t(msg`New forms start with these people. The first one ticked is the To.`)}
        </Txt>
        {definitions.map(({ type, name }) => (
          <TicksField
            key={type}
            name={`standingRecipients.${type}`}
            label={t(name)}
            choices={choices}
          />
        ))}
      </TitledGroup>
    )
  );
}
