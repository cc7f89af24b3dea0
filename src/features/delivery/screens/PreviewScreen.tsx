import Mail from 'lucide-react-native/icons/mail';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  ActionBar,
  DetailHeading,
  ProgressLine,
  PushButton,
  ScreenFrame,
  WhenLoaded,
} from '../../../components';
import { pdfFileName } from '../../../domain/services/numbering';
import type { RouteProps } from '../../../navigation';
import { DeliveryOverlays } from '../components/DeliveryOverlays';
import { PdfViewer } from '../components/PdfViewer';
import { usePreview } from '../hooks/usePreview';

export function PreviewScreen({ route }: RouteProps<'Preview'>): ReactElement {
  const { parcel, progress, delivery, goBack } = usePreview(route.params.formId);
  return (
    <ScreenFrame>
      <DetailHeading
        title={parcel.data ? pdfFileName(parcel.data.form) : 'Preview'}
        onBack={goBack}
      />
      {parcel.data || parcel.error ? (
        <WhenLoaded source={parcel} what="the PDF">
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
          onPress={delivery.share}
        />
        <PushButton label="E-mail" icon={Mail} className="grow" onPress={delivery.email} />
      </ActionBar>
      <DeliveryOverlays delivery={delivery} />
    </ScreenFrame>
  );
}
