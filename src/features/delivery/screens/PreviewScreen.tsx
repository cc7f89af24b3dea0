import { msg } from '@lingui/core/macro';
import Languages from 'lucide-react-native/icons/languages';
import Mail from 'lucide-react-native/icons/mail';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { FormSession } from '../../../application/sessions/FormSession';
import {
  ActionBar,
  DetailHeading,
  FormScreenFrame,
  GlyphButton,
  ProgressLine,
  PushButton,
  WhenLoaded,
} from '../../../components';
import { pdfFileName } from '../../../domain/services/numbering';
import { useLocale } from '../../../hooks';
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
  const { t } = useLocale();
  const { form, prepared, progress, delivery } = usePreview(session);
  return (
    <>
      <DetailHeading
        title={pdfFileName(form)}
        onBack={onBack}
        trailing={
          <GlyphButton
            name={t(msg`PDF language`)}
            icon={Languages}
            onPress={delivery.changeLanguage}
          />
        }
      />
      <DeliveryBanner form={form} />
      {prepared.data || prepared.error ? (
        <WhenLoaded source={prepared} errorTitle={t(msg`Could not open the PDF`)}>
          {({ pdf }) => <PdfViewer path={pdf.uri} pages={pdf.pages} />}
        </WhenLoaded>
      ) : (
        <View className="w-full max-w-sm flex-1 justify-center self-center p-8">
          <ProgressLine label={t(msg`Making the PDF…`)} done={progress} />
        </View>
      )}
      <ActionBar>
        <PushButton
          label={t(msg`Share`)}
          icon={Share}
          look="tinted"
          className="grow"
          onPress={delivery.shareForm}
        />
        <PushButton
          label={t(msg({ message: 'E-mail', context: 'action' }))}
          icon={Mail}
          className="grow"
          onPress={delivery.emailForm}
        />
      </ActionBar>
      <DeliveryOverlays sender={delivery} />
    </>
  );
}

export function PreviewScreen({ route, navigation }: RouteProps<'Preview'>): ReactElement {
  const { t } = useLocale();
  return (
    <FormScreenFrame formId={route.params.formId} title={t(msg`Preview`)}>
      {session => <PreviewContent session={session} onBack={navigation.goBack} />}
    </FormScreenFrame>
  );
}
