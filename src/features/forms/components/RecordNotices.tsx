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
import type { OpenedForm } from '../../../domain/OpenedForm';
import { dayText } from '../../../domain/services/calendar';
import {
  getOutdatedProjectName,
  hasOutdatedDetails,
} from '../../../domain/services/printedDetails';
import { useService } from '../../../hooks';
import { voidFormToken } from '../application/VoidFormUseCase';

/** Says that a form is void, or prints details that have changed, and offers to correct that. */
export function RecordNotices({ opened }: { opened: OpenedForm }): ReactElement {
  const { form } = opened;
  const { session } = useEditorScope();
  const voidForm = useService(voidFormToken);
  const prompts = useFormPrompts();
  const { attempt } = useAttempt();
  const projectName = getOutdatedProjectName(opened);
  return (
    <>
      {form.voidedOn && (
        <Callout
          icon={Ban}
          tint="alarm"
          text={`VOID since ${dayText(form.voidedOn)}. It counts in no total.`}
        >
          <PushButton
            label="Undo void"
            look="outline"
            className="grow"
            onPress={() => attempt('Could not save', () => voidForm.execute(form.id, false))}
          />
        </Callout>
      )}
      {hasOutdatedDetails(opened) && (
        <Callout
          icon={RefreshCw}
          text={
            projectName === undefined
              ? 'This form prints company, project or contact details that have since changed.'
              : `This form still prints the project ${projectName}.`
          }
        >
          <PushButton
            label="Update details"
            look="outline"
            className="grow"
            onPress={() =>
              attempt('Could not save', () => session.requestChange(updateDetails, prompts))
            }
          />
        </Callout>
      )}
    </>
  );
}
