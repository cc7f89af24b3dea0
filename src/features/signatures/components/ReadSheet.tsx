import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { FullSheet, ScrollBody } from '../../../components';
import type { PdfBlock } from '../../../domain/PdfBlock';
import { getPrintContext, type FormHeading } from '../../../domain/services/presentation';
import { joinParts } from '../../../domain/services/text';
import { buildContentBlocks } from '../../documents/domain';
import type { PartView } from '../domain/signerParts';
import { ReadBlock } from './ReadBlock';

const buildPartiesBlock = ({
  locale,
  number,
  date,
  project: { name, jobNumber, siteAddress },
  to,
  from,
  letterhead,
}: FormHeading): PdfBlock => ({
  kind: 'facts',
  facts: [
    { label: locale.t(msg`Number`), value: number },
    { label: locale.t(msg`Date`), value: date },
    {
      label: locale.t(msg`Project`),
      value: joinParts([name, jobNumber && locale.t(msg`Job ${jobNumber}`), siteAddress], '\n'),
    },
    { label: locale.t(msg`To`), value: joinParts([to?.name, to?.role]) },
    { label: locale.t(msg`From`), value: joinParts([from, letterhead.name]) },
  ],
});

/** Names the part to sign. A section comes first, and the main part follows it for reference. */
function buildLeadingBlocks({ mainPart, heading, section, partTitle }: PartView): PdfBlock[] {
  const { t } = heading.locale;
  const { sections } = mainPart.definition;
  if (!sections || !partTitle) {
    return [];
  }
  const partNotice: PdfBlock = { kind: 'notice', text: t(msg`Part to sign: ${partTitle}`) };
  return section
    ? [
        partNotice,
        ...section.buildBlocks(getPrintContext(mainPart, heading.locale)),
        { kind: 'notice', text: t(msg`For reference: ${{ partTitle: t(sections.mainTitle) }}`) },
      ]
    : [partNotice];
}

function ReadContent({ part }: { part: PartView }): ReactElement {
  const { mainPart, heading } = part;
  const blocks: PdfBlock[] = [
    ...buildLeadingBlocks(part),
    buildPartiesBlock(heading),
    ...buildContentBlocks(mainPart, heading),
    { kind: 'text', title: '', text: heading.letterhead.footer },
  ];
  return (
    <ScrollBody isFocusable>
      {blocks.map((block, index) => (
        <ReadBlock key={index} block={block} />
      ))}
    </ScrollBody>
  );
}

interface ReadSheetProps {
  part: PartView;
  open: boolean;
  onClose(): void;
}

/** All that a signature on `part` stands under, read-only and at the phone's text size. */
export function ReadSheet({ part, open, onClose }: ReadSheetProps): ReactElement {
  return (
    <FullSheet open={open} title={part.heading.name} onClose={onClose}>
      <ReadContent part={part} />
    </FullSheet>
  );
}
