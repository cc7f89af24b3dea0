import { useEffect, useMemo, useState } from 'react';
import type { FormSession } from '../../../application/sessions/FormSession';
import {
  FocusRequests,
  formTypesToken,
  type EditorScope,
  type FieldStore,
  type FormTypeModule,
} from '../../../components';
import type { OpenedForm } from '../../../domain/OpenedForm';
import { createTextResolver } from '../../../domain/services/builtInText';
import { revisedNumber } from '../../../domain/services/numbering';
import { getPrintedDetails } from '../../../domain/services/printedDetails';
import { computeRevision } from '../../../domain/services/revisions';
import { useLocale, useOpenedForm, useService } from '../../../hooks';
import { useStack, type StackRoutes } from '../../../navigation';
import { useDelivery, type Delivery } from '../../delivery';
import { useStartSigning } from '../../signatures';
import { useEditorFields } from './useEditorFields';
import { useEditorMenu, type EditorMenu } from './useEditorMenu';

export type FocusRequest = StackRoutes['FormEditor']['focusRequest'];

export interface FormEditorModel {
  fields: FieldStore;
  opened: OpenedForm;
  /** With the revision that the next PDF takes. */
  number: string;
  focus: FocusRequests;
  scope: EditorScope;
  Section: FormTypeModule['Section'] | undefined;
  delivery: Delivery;
  menu: EditorMenu;
  startSigning(signatureId?: string): void;
  goBack(): void;
}

export function useFormEditor(session: FormSession, focusRequest: FocusRequest): FormEditorModel {
  const opened = useOpenedForm(session);
  const { language } = useLocale();
  const { id: formId, signedWording } = opened.form;
  const { currency } = getPrintedDetails(opened).letterhead;
  const resolveText = useMemo(
    () => createTextResolver(opened.definition, language, signedWording),
    [language, opened.definition, signedWording],
  );
  const [focus] = useState(() => new FocusRequests());
  const delivery = useDelivery(formId);

  useEffect(() => {
    if (focusRequest?.fieldName) {
      focus.request(focusRequest.fieldName);
    }
  }, [focus, focusRequest]);

  return {
    fields: useEditorFields(session),
    opened,
    number: useMemo(
      () => revisedNumber({ ...opened.form, revision: computeRevision(opened) }),
      [opened],
    ),
    focus,
    scope: useMemo(
      () => ({ formId, currency, session, resolveText }),
      [currency, formId, resolveText, session],
    ),
    Section: useService(formTypesToken).find(({ definition }) => definition === opened.definition)
      ?.Section,
    delivery,
    menu: useEditorMenu(opened, delivery),
    startSigning: useStartSigning(formId),
    goBack: useStack().goBack,
  };
}
