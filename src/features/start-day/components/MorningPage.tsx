import { msg } from '@lingui/core/macro';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Mail from 'lucide-react-native/icons/mail';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactElement } from 'react';
import {
  ActionBar,
  Callout,
  DetailHeading,
  PushButton,
  ScrollBody,
  Txt,
} from '../../../components';
import { formatCalendarDate } from '../../../domain/locale';
import { joinParts, shorten } from '../../../domain/services/text';
import { useLocale } from '../../../hooks';
import { DeliveryOverlays } from '../../delivery';
import { useMorning } from '../hooks/useMorning';
import type { LoadedMorning } from '../hooks/useStartDayScreen';
import { AssessmentReview } from './AssessmentReview';
import { CrewRoster } from './CrewRoster';
import { MorningFormCard } from './MorningFormCard';
import { TalkReview } from './TalkReview';

const maxProjectNameLength = 40;

export function MorningPage({
  morning,
  onBack,
}: {
  morning: LoadedMorning;
  onBack(): void;
}): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const model = useMorning(morning);
  const { assessment, meeting, needsSignatures } = model;
  return (
    <>
      <DetailHeading title={t(msg`Start the day`)} onBack={onBack}>
        <Txt variant="label" tone="muted" className="shrink text-center">
          {joinParts([
            shorten(assessment.project.name, maxProjectNameLength),
            formatCalendarDate(assessment.form.date, locale),
          ])}
        </Txt>
      </DetailHeading>
      <ScrollBody>
        {assessment.form.status === 'draft' && (
          <Callout
            icon={ClipboardCheck}
            text={t(
              msg`Check that the assessment fits today’s work, give the talk, then pass the phone round.`,
            )}
          />
        )}
        <MorningFormCard
          opened={assessment}
          editLabel={t(msg`Edit assessment`)}
          onEdit={model.openEditor}
        >
          <AssessmentReview opened={assessment} />
        </MorningFormCard>
        <CrewRoster model={model.crew} />
        <MorningFormCard
          opened={meeting}
          editLabel={t(msg`Edit meeting`)}
          onEdit={model.openEditor}
        >
          <TalkReview meeting={meeting} talks={model.talks} selectTalk={model.selectTalk} />
        </MorningFormCard>
      </ScrollBody>
      <ActionBar>
        <PushButton
          label={t(msg`Sign both`)}
          icon={Signature}
          look={needsSignatures ? 'primary' : 'tinted'}
          stacked
          className="grow basis-32"
          onPress={model.startSigning}
        />
        <PushButton
          label={t(msg({ message: 'E-mail', context: 'action' }))}
          icon={Mail}
          look={needsSignatures ? 'tinted' : 'primary'}
          stacked
          className="grow basis-32"
          onPress={model.emailForms}
        />
      </ActionBar>
      <DeliveryOverlays sender={model.sender} />
    </>
  );
}
