import { msg } from '@lingui/core/macro';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import { useMemo, type ReactElement } from 'react';
import {
  OptionMenu,
  PushButton,
  TextField,
  useEditorScope,
  useFieldValue,
  useFieldWriter,
} from '../../../../components';
import { isBuiltInText, type FormText } from '../../../../domain/entities/FormText';
import { useLocale } from '../../../../hooks';
import { commonHazards, findCommonHazard } from '../../commonHazards';
import { planTopicChange } from '../domain/planTopicChange';
import { appendTalk, findTalk } from '../domain/talks';

/** The topic and the notes. Picking a built-in topic fills the notes with its talk. */
export function TalkFields(): ReactElement {
  const { t } = useLocale();
  const { resolveText } = useEditorScope();
  const writeFields = useFieldWriter();
  const topic: FormText = useFieldValue('data.topic');
  const notes: FormText = useFieldValue('data.notes');
  const topicChoices = useMemo(
    () => commonHazards.map(({ name, hazard }) => ({ value: name, label: resolveText(hazard) })),
    [resolveText],
  );
  const talk = findTalk(topic, resolveText);
  const notesWithTalk = talk && appendTalk(notes, talk, resolveText);

  return (
    <>
      <TextField
        name="data.topic"
        label={t(msg`Topic`)}
        placeholder={t(msg`Type or pick a topic`)}
        trailing={
          <OptionMenu
            chevronOnly
            name={t(msg`${{ fieldName: t(msg`Topic`) }} list`)}
            title={t(msg`Topic`)}
            choices={topicChoices}
            value={findCommonHazard(topic, resolveText)?.name ?? null}
            onChange={name => writeFields(planTopicChange(name, notes))}
          />
        }
      />
      <TextField
        name="data.notes"
        label={t(msg`Discussion notes`)}
        hint={
          isBuiltInText(notes)
            ? t(msg`Each signer reads this in their own language, unless you edit it.`)
            : undefined
        }
        multiline
      />
      {notesWithTalk ? (
        <PushButton
          label={t(msg`Add the talk on this topic`)}
          icon={MessageSquarePlus}
          look="tinted"
          onPress={() => writeFields({ 'data.notes': notesWithTalk })}
        />
      ) : null}
      {isBuiltInText(notes) && (
        <PushButton
          label={t(msg`Remove talk`)}
          look="link"
          onPress={() => writeFields({ 'data.notes': '' })}
        />
      )}
    </>
  );
}
