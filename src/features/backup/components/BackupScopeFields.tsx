import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Pill, PillGroup, SelectBox, TickRow, Txt } from '../../../components';
import { useLocale } from '../../../hooks';
import type { BackupScopeModel } from '../hooks/useBackupScope';

export function BackupScopeFields({ model }: { model: BackupScopeModel }): ReactElement {
  const { t } = useLocale();
  const { request, scopes, confidentialTypeNames: formTypes } = model;
  return (
    <>
      {scopes.length > 1 && (
        <PillGroup role="radiogroup" name={t(msg`What to back up`)}>
          {scopes.map(({ scope, label }) => (
            <Pill
              key={scope}
              role="radio"
              label={label}
              on={scope === request.scope}
              className="grow"
              onPress={() => model.setScope(scope)}
            />
          ))}
        </PillGroup>
      )}
      {request.scope === 'project' && (
        <>
          <SelectBox
            label={t(msg`Project`)}
            choices={model.projectChoices}
            value={request.projectId}
            onChange={model.setProjectId}
          />
          {formTypes ? (
            <TickRow
              label={t(msg`Include confidential forms`)}
              hint={formTypes}
              on={request.includesConfidential}
              onChange={model.setIncludesConfidential}
            />
          ) : null}
        </>
      )}
      <Txt variant="small" tone="muted">
        {`${scopes.find(({ scope }) => scope === request.scope)?.description} ${t(msg`Keep it off this device, in a cloud drive or at the office. Anyone who has the file can read it.`)}`}
      </Txt>
    </>
  );
}
