import { msg } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import { type FieldValues } from 'react-hook-form';
import { useLocale, type Loadable } from '../../hooks';
import { useStack } from '../../navigation';
import { PushButton } from '../buttons';
import { HookFormProvider } from '../fields/HookFormProvider';
import { FocusContext } from '../inputs/focusRequests';
import { DetailHeading } from '../layout/headers';
import { ActionBar, ScreenFrame } from '../layout/ScreenFrame';
import { ScrollBody } from '../layout/ScrollBody';
import { WhenLoaded } from '../layout/states';
import { useEditPage, type EditPlan } from './useEditPage';

function PlannedFields<Typed extends FieldValues, Clean>({
  plan,
  children,
}: {
  plan: EditPlan<Typed, Clean>;
  children: ReactNode;
}): ReactElement {
  const { t } = useLocale();
  const { fields, focus, busy, saveAndLeave } = useEditPage(plan);
  return (
    <HookFormProvider {...fields}>
      <FocusContext.Provider value={focus}>
        <ScrollBody>{children}</ScrollBody>
      </FocusContext.Provider>
      <ActionBar>
        <PushButton label={t(msg`Save`)} className="grow" busy={busy} onPress={saveAndLeave} />
      </ActionBar>
    </HookFormProvider>
  );
}

interface EditPageProps<Typed extends FieldValues, Clean> {
  title: string;
  plan: Loadable<EditPlan<Typed, Clean>>;
  children: ReactNode;
}

/** A whole screen of fields with a Save button, as a project and each page of Settings are. */
export function EditPage<Typed extends FieldValues, Clean>({
  title,
  plan,
  children,
}: EditPageProps<Typed, Clean>): ReactElement {
  const { t } = useLocale();
  const stack = useStack();
  return (
    <ScreenFrame>
      <DetailHeading title={title} onBack={stack.goBack} />
      <WhenLoaded source={plan} errorTitle={t(msg`Could not open this page`)}>
        {loaded => <PlannedFields plan={loaded}>{children}</PlannedFields>}
      </WhenLoaded>
    </ScreenFrame>
  );
}
