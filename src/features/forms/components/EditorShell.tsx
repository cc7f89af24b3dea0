import { msg } from '@lingui/core/macro';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import Signature from 'lucide-react-native/icons/signature';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { FormSession } from '../../../application/sessions/FormSession';
import {
  ActionBar,
  DetailHeading,
  EditorScopeContext,
  FieldStoreContext,
  FocusContext,
  MoreMenu,
  PushButton,
  Txt,
  type EditorSectionProps,
} from '../../../components';
import { buildFormRow } from '../../../domain/services/listing';
import { getDocumentName } from '../../../domain/services/presentation';
import { useLocale } from '../../../hooks';
import { PaymentSheet } from '../../billing';
import { DeliveryBanner, DeliveryOverlays } from '../../delivery';
import { useCurrentDay } from '../hooks/useCurrentDay';
import { useFormEditor, type FocusRequest, type FormEditorModel } from '../hooks/useFormEditor';
import { EditorPage, EditorPageContext } from './EditorPage';
import { FormTags } from './FormTags';
import { MoveSheet } from './MoveSheet';

/** Its props never change, so an autosave draws none of the type's fields again. */
const TypeFields = memo(function TypeFieldsView({
  fields,
  focus,
  scope,
  Section,
  onFullScreenChange,
}: Pick<FormEditorModel, 'fields' | 'focus' | 'scope' | 'Section'> &
  Pick<EditorSectionProps, 'onFullScreenChange'>): ReactElement {
  return (
    <FieldStoreContext.Provider value={fields}>
      <FocusContext.Provider value={focus}>
        <EditorScopeContext.Provider value={scope}>
          <View className="flex-1">
            {Section && <Section Page={EditorPage} onFullScreenChange={onFullScreenChange} />}
          </View>
        </EditorScopeContext.Provider>
      </FocusContext.Provider>
    </FieldStoreContext.Provider>
  );
});

interface EditorShellProps {
  session: FormSession;
  focusRequest: FocusRequest;
}

export function EditorShell({ session, focusRequest }: EditorShellProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const model = useFormEditor(session, focusRequest);
  const { opened, delivery, menu, startSigning } = model;
  const { form, definition } = opened;
  const { billing } = menu;
  const today = useCurrentDay();
  const [isFullScreen, setIsFullScreen] = useState(false);
  return (
    <>
      {!isFullScreen && (
        <DetailHeading
          title={getDocumentName(form, definition, locale)}
          onBack={model.goBack}
          trailing={
            <MoreMenu title={model.number} choices={menu.choices} onOpen={menu.prepareMenu} />
          }
        >
          <Txt variant="label" tone="muted" testID="form-number">
            {model.number}
          </Txt>
          <FormTags row={buildFormRow(form, definition)} today={today} statusTestID="form-status" />
        </DetailHeading>
      )}
      <DeliveryBanner form={form} />
      <EditorPageContext.Provider value={{ opened, billing, startSigning }}>
        <TypeFields
          fields={model.fields}
          focus={model.focus}
          scope={model.scope}
          Section={model.Section}
          onFullScreenChange={setIsFullScreen}
        />
      </EditorPageContext.Provider>
      {!isFullScreen && (
        <ActionBar>
          <PushButton
            stacked
            label={t(msg`Signatures`)}
            icon={Signature}
            look="tinted"
            className="grow"
            onPress={startSigning}
          />
          <PushButton
            stacked
            label={t(msg`Preview PDF`)}
            icon={FileText}
            look="tinted"
            className="grow"
            onPress={delivery.openPreview}
          />
          <PushButton
            stacked
            label={t(msg({ message: 'E-mail', context: 'action' }))}
            icon={Mail}
            className="grow-[2]"
            onPress={delivery.emailForm}
          />
        </ActionBar>
      )}
      <MoveSheet form={form} open={menu.moving} onClose={menu.stopMoving} />
      {billing.payableForm && (
        <PaymentSheet form={billing.payableForm} onClosed={billing.closePaymentSheet} />
      )}
      <DeliveryOverlays sender={delivery} />
    </>
  );
}
