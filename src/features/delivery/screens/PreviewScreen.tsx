import Mail from 'lucide-react-native/icons/mail';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { FormSession } from '../../../application/sessions/FormSession';
import {
  ActionBar,
  DetailHeading,
  FormScreenFrame,
  ProgressLine,
  PushButton,
  WhenLoaded,
} from '../../../components';
import { pdfFileName } from '../../../domain/services/numbering';
import type { RouteProps } from '../../../navigation';
import { DeliveryBanner } from '../components/DeliveryBanner';
import { DeliveryOverlays } from '../components/DeliveryOverlays';
import { PdfViewer } from '../components/PdfViewer';
import { usePreview } from '../hooks/usePreview';

function PreviewContent({
  session,
  onBack,
}: {
  session: FormSession;
  onBack(): void;
}): ReactElement {
  const { form, prepared, progress, delivery } = usePreview(session);
  return (
    <>
      <DetailHeading title={pdfFileName(form)} onBack={onBack} />
      <DeliveryBanner form={form} />
      {prepared.data || prepared.error ? (
        <WhenLoaded source={prepared} what="the PDF">
          {({ pdf }) => <PdfViewer path={pdf.uri} pages={pdf.pages} />}
        </WhenLoaded>
      ) : (
        <View className="w-full max-w-sm flex-1 justify-center self-center p-8">
          <ProgressLine label="Making the PDF…" done={progress} />
        </View>
      )}
      <ActionBar>
        <PushButton
          label="Share"
          icon={Share}
          look="tinted"
          className="grow"
          onPress={delivery.shareForm}
        />
        <PushButton label="E-mail" icon={Mail} className="grow" onPress={delivery.emailForm} />
      </ActionBar>
      <DeliveryOverlays sender={delivery} />
    </>
  );
}

export function PreviewScreen({ route, navigation }: RouteProps<'Preview'>): ReactElement {
  return (
    <FormScreenFrame formId={route.params.formId} title="Preview">
      {session => <PreviewContent session={session} onBack={navigation.goBack} />}
    </FormScreenFrame>
  );
}
