import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { FullSheet, ScrollBody } from '../../../components';
import type { OpenedForm } from '../../../domain/OpenedForm';
import type { PdfBlock } from '../../../domain/PdfBlock';
import { formatReference, type FormHeading } from '../../../domain/services/presentation';
import { joinParts } from '../../../domain/services/text';
import { buildContentBlocks } from '../../documents/domain';
import { ReadBlock } from './ReadBlock';

interface ReadContentProps {
  opened: OpenedForm;
  heading: FormHeading;
}

const buildPartiesBlock = ({
  locale,
  date,
  project,
  to,
  from,
  letterhead,
}: FormHeading): PdfBlock => ({
  kind: 'facts',
  facts: [
    { label: locale.t(msg`Date`), value: date },
    {
      label: locale.t(msg`Project`),
      value: joinParts([project.name, project.jobNumber, project.siteAddress], '\n'),
    },
    { label: locale.t(msg`To`), value: joinParts([to?.name, to?.role]) },
    { label: locale.t(msg`From`), value: joinParts([from, letterhead.name]) },
  ],
});

function ReadContent({ opened, heading }: ReadContentProps): ReactElement {
  const blocks: PdfBlock[] = [
    buildPartiesBlock(heading),
    ...buildContentBlocks(opened, heading),
    { kind: 'text', title: '', text: heading.letterhead.footer },
  ];
  return (
    <ScrollBody>
      {blocks.map((block, index) => (
        <ReadBlock key={index} block={block} />
      ))}
    </ScrollBody>
  );
}

/** All that the PDF prints above the signatures, read-only and at the phone's text size. */
export function ReadSheet({
  open,
  onClose,
  ...content
}: ReadContentProps & { open: boolean; onClose(): void }): ReactElement {
  return (
    <FullSheet open={open} title={formatReference(content.heading)} onClose={onClose}>
      <ReadContent {...content} />
    </FullSheet>
  );
}
