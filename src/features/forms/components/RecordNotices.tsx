import { msg } from '@lingui/core/macro';
import Ban from 'lucide-react-native/icons/ban';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import {
  Callout,
  PushButton,
  useAttempt,
  useEditorScope,
  useFormPrompts,
} from '../../../components';
import { updateDetails } from '../../../domain/commands/editCommands';
import { formatCalendarDate } from '../../../domain/locale';
import type { OpenedForm } from '../../../domain/OpenedForm';
import {
  getOutdatedProjectName,
  hasOutdatedDetails,
} from '../../../domain/services/printedDetails';
import { useLocale, useService } from '../../../hooks';
import { useUndoVoidQuestion } from '../../billing';
import { voidFormToken } from '../application/VoidFormUseCase';
import { MergeNotices } from './MergeNotices';

/** Says that a form is void, or prints details that have changed, and offers to correct that. */
export function RecordNotices({ opened }: { opened: OpenedForm }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { form } = opened;
  const { session } = useEditorScope();
  const voidForm = useService(voidFormToken);
  const prompts = useFormPrompts();
  const { attempt } = useAttempt();
  const confirmUndoVoid = useUndoVoidQuestion();
  const projectName = getOutdatedProjectName(opened);

  const undoVoid = async (): Promise<void> => {
    if (await confirmUndoVoid(opened)) {
      await voidForm.execute(form.id, false);
    }
  };
  return (
    <>
      <MergeNotices form={form} />
      {form.voidedOn && (
        <Callout
          icon={Ban}
          tint="alarm"
          text={t(
            msg`VOID since ${{ date: formatCalendarDate(form.voidedOn, locale) }}. It counts in no total.`,
          )}
        >
          <PushButton
            label={t(msg`Undo void`)}
            look="outline"
            className="grow"
            onPress={() => attempt(t(msg`Could not save`), undoVoid)}
          />
        </Callout>
      )}
      {hasOutdatedDetails(opened) && (
        <Callout
          icon={RefreshCw}
          text={
            projectName === undefined
              ? t(
                  msg`This form prints company, project or contact details that have since changed.`,
                )
              : t(msg`This form still prints the project ${projectName}.`)
          }
        >
          <PushButton
            label={t(msg`Update details`)}
            look="outline"
            className="grow"
            onPress={() =>
              attempt(t(msg`Could not save`), () => session.requestChange(updateDetails, prompts))
            }
          />
        </Callout>
      )}
    </>
  );
}
