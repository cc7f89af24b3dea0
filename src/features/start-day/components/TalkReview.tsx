import { msg } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { LanguagePills, SelectBox, Txt } from '../../../components';
import { isBuiltInText } from '../../../domain/entities/FormText';
import { deriveLocale, formatCalendarDate, getBaseLanguage } from '../../../domain/locale';
import { getPrintContext } from '../../../domain/services/presentation';
import { joinParts } from '../../../domain/services/text';
import { useLocale } from '../../../hooks';
import { findCommonHazard, type ToolboxData } from '../../form-types/domain';
import type { MorningModel } from '../hooks/useMorning';

/** The meeting's topic, and its talk to read aloud in any of the languages. */
export function TalkReview({
  meeting,
  talks,
  selectTalk,
}: Pick<MorningModel, 'meeting' | 'talks' | 'selectTalk'>): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const [talkLanguage, setTalkLanguage] = useState(getBaseLanguage(locale.language));
  const { topic, notes } = meeting.form.data as ToolboxData;
  const { resolveText } = getPrintContext(meeting, locale);
  const talkText = getPrintContext(meeting, deriveLocale(locale, talkLanguage))
    .resolveText(notes)
    .trim();
  const choices = talks.map(talk => ({
    value: talk.name,
    label: resolveText(talk.topic),
    detail: joinParts([
      talk.isOnAssessment && t(msg`On today’s assessment`),
      talk.lastDate && t(msg`Last given ${{ date: formatCalendarDate(talk.lastDate, locale) }}`),
    ]),
  }));
  const choice = choices.find(({ value }) => value === findCommonHazard(topic, resolveText)?.name);

  return (
    <>
      <SelectBox
        label={t(msg`Topic`)}
        hint={choice?.detail}
        placeholder={resolveText(topic).trim() || undefined}
        choices={choices}
        value={choice?.value ?? null}
        onChange={selectTalk}
      />
      {isBuiltInText(notes) && (
        <LanguagePills
          name={t(msg`Language of the talk`)}
          value={talkLanguage}
          onChange={setTalkLanguage}
        />
      )}
      {talkText ? <Txt>{talkText}</Txt> : null}
    </>
  );
}
