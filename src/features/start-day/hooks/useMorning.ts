import { msg } from '@lingui/core/macro';
import { Keyboard } from 'react-native';
import { useAttempt } from '../../../components';
import { editFields } from '../../../domain/commands/editCommands';
import type { OpenedForm } from '../../../domain/OpenedForm';
import { getPrintContext } from '../../../domain/services/presentation';
import { useLocale, useOpenedForm, useService } from '../../../hooks';
import { useStack, waitForModalScreenDismissal } from '../../../navigation';
import { sendFormsToken, useSendPrompts, type SendOverlayState } from '../../delivery';
import {
  planTopicChange,
  type HazardData,
  type HazardName,
  type ToolboxData,
} from '../../form-types/domain';
import { useStartSigning } from '../../signatures';
import { rankTalks, type TalkOption } from '../domain/talkOptions';
import { useMorningCrew, type MorningCrewModel } from './useMorningCrew';
import type { LoadedMorning } from './useStartDayScreen';

export interface MorningModel {
  assessment: OpenedForm;
  meeting: OpenedForm;
  crew: MorningCrewModel;
  talks: TalkOption[];
  /** Whether signing, and not sending, is the next step. */
  needsSignatures: boolean;
  sender: SendOverlayState;
  selectTalk(name: HazardName): void;
  openEditor(formId: string): void;
  startSigning(): void;
  emailForms(): void;
}

export function useMorning(morning: LoadedMorning): MorningModel {
  const locale = useLocale();
  const { t } = locale;
  const stack = useStack();
  const sendForms = useService(sendFormsToken);
  const { attempt } = useAttempt();
  const { prompts, ...sender } = useSendPrompts();
  const assessment = useOpenedForm(morning.assessment);
  const meeting = useOpenedForm(morning.meeting);
  const crew = useMorningCrew(morning, [assessment, meeting]);
  const openPad = useStartSigning(assessment.form.id, meeting.form.id);

  const emailForms = (): Promise<unknown> => {
    const forms = [morning.assessment, morning.meeting].map(session => session.getState().form);
    const unsentForms = forms.filter(({ status }) => status !== 'sent');
    const formIds = (unsentForms.length > 0 ? unsentForms : forms).map(({ id }) => id);
    return sendForms.emailForms(formIds, {
      ...prompts,
      collectSignature: () => {
        stack.navigate('Sign', { formId: assessment.form.id, secondFormId: meeting.form.id });
        return waitForModalScreenDismissal(stack);
      },
    });
  };

  return {
    assessment,
    meeting,
    crew,
    talks: rankTalks(
      assessment.form.data as HazardData,
      morning.history.meetings,
      getPrintContext(assessment, locale).resolveText,
    ),
    needsSignatures:
      assessment.form.status === 'draft' ||
      crew.roster.some(({ person, signedForms }) => person && signedForms.length === 0),
    sender,
    selectTalk: name => {
      const changes = planTopicChange(name, (meeting.form.data as ToolboxData).notes);
      attempt(t(msg`Could not make that change`), () =>
        morning.meeting.requestChange(editFields(changes), prompts),
      );
    },
    openEditor: formId => stack.navigate('FormEditor', { formId }),
    startSigning: async () => {
      Keyboard.dismiss();
      await crew.addNewName();
      openPad();
    },
    emailForms: () => attempt(t(msg`Could not send`), emailForms),
  };
}
