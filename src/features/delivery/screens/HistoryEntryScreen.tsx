import { msg } from '@lingui/core/macro';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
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
import { useLocale } from '../../../hooks';
import type { RouteProps } from '../../../navigation';
import { AttachedFilesButton } from '../../attachments';
import { PdfViewer } from '../components/PdfViewer';
import { useHistoryEntry } from '../hooks/useHistoryEntry';

export function HistoryEntryScreen({ route }: RouteProps<'HistoryEntry'>): ReactElement {
  const { t } = useLocale();
  const { formId, entryId } = route.params;
  const { pdf, isBusy, shareCopy, restoreVersion, goBack } = useHistoryEntry(formId, entryId);
  const kind = pdf.data?.entry.kind;
  const attachments = pdf.data?.attachments ?? [];
  return (
    <ScreenFrame>
      <DetailHeading title={pdf.data?.entry.title ?? t(msg`History`)} onBack={goBack}>
        <Txt variant="small" tone="muted" numberOfLines={3} className="shrink text-center">
          {pdf.data?.entry.description}
        </Txt>
      </DetailHeading>
      <WhenLoaded source={pdf} errorTitle={t(msg`Could not open the PDF`)}>
        {({ path, pageCount }) => <PdfViewer path={path} pages={pageCount} />}
      </WhenLoaded>
      {(attachments.length > 0 || kind === 'confirmed' || kind === 'version') && (
        <ActionBar>
          {attachments.length > 0 && <AttachedFilesButton files={attachments} />}
          {kind === 'confirmed' && (
            <PushButton
              label={t(msg`Share`)}
              icon={Share}
              className="grow"
              busy={isBusy}
              onPress={shareCopy}
            />
          )}
          {kind === 'version' && (
            <PushButton
              label={t(msg`Restore this version`)}
              icon={RotateCcw}
              className="grow"
              busy={isBusy}
              onPress={restoreVersion}
            />
          )}
        </ActionBar>
      )}
    </ScreenFrame>
  );
}
