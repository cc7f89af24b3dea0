import { msg } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Cells,
  PressableText,
  TicksField,
  Txt,
  useBoundField,
  useScrollOnFocusRequest,
} from '../../../components';
import {
  resolveContact,
  type JobProject,
  type SiteContact,
} from '../../../domain/entities/JobProject';
import { useLocale } from '../../../hooks';
import { ContactChooser } from '../../projects';

export interface RecipientFieldsProps {
  project: JobProject;
  /** The To that a signed or sent form prints. */
  printedTo: string | undefined;
}

/** The To, beside a count of the copies that expands to their checkboxes. */
export function RecipientFields({ project, printedTo }: RecipientFieldsProps): ReactElement {
  const { t } = useLocale();
  const to = useBoundField<SiteContact | null>('to');
  const copyIds = useBoundField<string[]>('copyTo').value;
  const [areCopiesExpanded, setAreCopiesExpanded] = useState(false);
  const copyChoices = project.contacts
    .filter(({ id, email }) => email && id !== to.value?.id)
    .map(({ id, name }) => ({ value: id, label: name }));
  const copyNames = copyChoices
    .filter(({ value }) => copyIds.includes(value))
    .map(({ label }) => label);
  const copyCount = copyNames.length;

  return (
    <View ref={useScrollOnFocusRequest('to')} collapsable={false} className="gap-2">
      <Cells>
        <View className="grow-[100] basis-64">
          <ContactChooser label={t(msg`To`)} project={project} value={to.value} onChange={to.set} />
        </View>
        {copyChoices.length > 0 && (
          <PressableText
            aria-label={t(msg`Copy to`)}
            accessibilityHint={copyNames.join(', ')}
            aria-expanded={areCopiesExpanded}
            tone="onAccent"
            onPress={() => setAreCopiesExpanded(!areCopiesExpanded)}
            className="grow self-start overflow-hidden rounded-xl bg-accent px-2 text-center"
          >
            {copyCount > 0 ? t(msg`Cc ${copyCount}`) : t(msg`Cc`)}
          </PressableText>
        )}
      </Cells>
      {printedTo && printedTo !== resolveContact(to.value, project)?.name ? (
        <Txt variant="small" tone="muted">
          {t(msg`The PDF still names ${printedTo}.`)}
        </Txt>
      ) : null}
      {areCopiesExpanded && copyChoices.length > 0 && (
        <TicksField name="copyTo" label={t(msg`Copy to`)} choices={copyChoices} />
      )}
    </View>
  );
}
