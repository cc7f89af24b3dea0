import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import Signature from 'lucide-react-native/icons/signature';
import { memo, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';
import type { OpenedForm } from '../../../application/openForm';
import {
  ActionBar,
  DetailHeading,
  EditorScopeContext,
  FocusContext,
  MoreMenu,
  PushButton,
  Txt,
} from '../../../components';
import { revisedNumber } from '../../../domain/services/numbering';
import { documentNameOf } from '../../../domain/services/presentation';
import { DeliveryOverlays } from '../../delivery';
import { useFormEditor, type FormEditorModel } from '../hooks/useFormEditor';
import { EditorPage, EditorPageContext } from './EditorPage';
import { FormStatusTag } from './FormStatusTag';
import { MoveSheet } from './MoveSheet';

/** Its props never change, so an autosave draws none of the type's fields again. */
const TypeFields = memo(function TypeFieldsView({
  fields,
  focus,
  scope,
  Section,
}: Pick<FormEditorModel, 'fields' | 'focus' | 'scope' | 'Section'>): ReactElement {
  return (
    <FormProvider {...fields}>
      <FocusContext.Provider value={focus}>
        <EditorScopeContext.Provider value={scope}>
          <View className="flex-1">{Section && <Section Page={EditorPage} />}</View>
        </EditorScopeContext.Provider>
      </FocusContext.Provider>
    </FormProvider>
  );
});

export function EditorShell({ opened }: { opened: OpenedForm }): ReactElement {
  const { form, definition } = opened;
  const model = useFormEditor(opened);
  return (
    <>
      <DetailHeading
        title={documentNameOf(form, definition)}
        onBack={model.goBack}
        trailing={
          <MoreMenu
            title={revisedNumber(form)}
            choices={model.menu.choices}
            onOpen={model.scope.saveNow}
          />
        }
      >
        <Txt variant="label" tone="muted" testID="form-number">
          {revisedNumber(form)}
        </Txt>
        <FormStatusTag status={form.status} testID="form-status" />
      </DetailHeading>
      <EditorPageContext.Provider value={{ opened, sign: model.sign }}>
        <TypeFields
          fields={model.fields}
          focus={model.focus}
          scope={model.scope}
          Section={model.Section}
        />
      </EditorPageContext.Provider>
      <ActionBar>
        <PushButton
          stacked
          label="Signatures"
          icon={Signature}
          look="tinted"
          className="grow"
          onPress={model.sign}
        />
        <PushButton
          stacked
          label="Preview PDF"
          icon={FileText}
          look="tinted"
          className="grow"
          onPress={model.preview}
        />
        <PushButton stacked label="E-mail" icon={Mail} className="grow-[2]" onPress={model.email} />
      </ActionBar>
      <MoveSheet form={form} open={model.menu.moving} onClose={model.menu.stopMoving} />
      <DeliveryOverlays delivery={model.delivery} />
    </>
  );
}
