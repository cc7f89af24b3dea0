import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import {
  ActionBar,
  DetailHeading,
  PushButton,
  ScreenFrame,
  Txt,
  WhenLoaded,
} from '../../../components';
import type { RouteProps } from '../../../navigation';
import { PdfViewer } from '../components/PdfViewer';
import { useHistoryEntry } from '../hooks/useHistoryEntry';

export function HistoryEntryScreen({ route }: RouteProps<'HistoryEntry'>): ReactElement {
  const { formId, entryId } = route.params;
  const { pdf, isSharing, sharePdf, goBack } = useHistoryEntry(formId, entryId);
  return (
    <ScreenFrame>
      <DetailHeading title={pdf.data?.entry.title ?? 'History'} onBack={goBack}>
        <Txt variant="small" tone="muted" numberOfLines={3} className="shrink text-center">
          {pdf.data?.entry.description}
        </Txt>
      </DetailHeading>
      <WhenLoaded source={pdf} what="the PDF">
        {({ path, pageCount }) => <PdfViewer path={path} pages={pageCount} />}
      </WhenLoaded>
      <ActionBar>
        <PushButton
          label="Share"
          icon={Share}
          className="grow"
          disabled={!pdf.data}
          busy={isSharing}
          onPress={sharePdf}
        />
      </ActionBar>
    </ScreenFrame>
  );
}
