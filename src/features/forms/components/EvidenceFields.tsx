import { msg } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import { formTypesToken, MoreDetails, TitledGroup } from '../../../components';
import { useLocale, useService } from '../../../hooks';
import { AttachmentsField } from '../../attachments';
import { PhotosField } from '../../photos';

const firstItemNames = ['photos.0', 'attachments.0'];

/** The photos and attached files of a form of `type`. */
export const EvidenceFields = memo(function EvidenceFieldsView({
  type,
}: {
  type: string;
}): ReactElement {
  const { t } = useLocale();
  const typeModule = useService(formTypesToken).find(({ definition }) => definition.type === type);
  const fields = (
    <>
      <PhotosField />
      <TitledGroup title={t(msg`Attached files`)} bare>
        <AttachmentsField />
      </TitledGroup>
    </>
  );
  return typeModule?.isEvidenceExpanded ? (
    fields
  ) : (
    <MoreDetails names={firstItemNames} label={t(msg`More details: photos and files`)}>
      {fields}
    </MoreDetails>
  );
});
