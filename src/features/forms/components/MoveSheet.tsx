import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { BottomSheet, PushButton, Txt, useAttempt, WhenLoaded } from '../../../components';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import { useLocale, useService } from '../../../hooks';
import { ProjectChooser, useProjectChoice } from '../../projects';
import { moveFormToken } from '../application/MoveFormUseCase';

interface MoveProps {
  form: FieldForm;
  onClose(): void;
}

function MoveFields({ form, onClose }: MoveProps): ReactElement {
  const { t } = useLocale();
  const moveForm = useService(moveFormToken);
  const choice = useProjectChoice({ without: form.projectId });
  const { attempt, busy } = useAttempt();
  const confirm = (): unknown =>
    attempt(t(msg`Could not save`), async () => {
      const projectId = await choice.settle();
      if (projectId) {
        await moveForm.execute(form.id, projectId);
        onClose();
      }
    });
  return (
    <WhenLoaded source={choice.projects} errorTitle={t(msg`Could not open your projects`)}>
      {() => (
        <>
          <Txt tone="muted">
            {form.frozen
              ? t(
                  msg`It keeps its number and still prints the project that it was signed or sent under. Its recipients are cleared.`,
                )
              : t(msg`It keeps its number. Its To and other recipients are cleared.`)}
          </Txt>
          <ProjectChooser choice={choice} />
          <PushButton label={t(msg`Move`)} busy={busy} onPress={confirm} />
        </>
      )}
    </WhenLoaded>
  );
}

export function MoveSheet({ open, ...props }: MoveProps & { open: boolean }): ReactElement {
  const { t } = useLocale();
  return (
    <BottomSheet
      open={open}
      title={t(msg`Move ${{ number: props.form.number }}`)}
      onClose={props.onClose}
    >
      <MoveFields {...props} />
    </BottomSheet>
  );
}
