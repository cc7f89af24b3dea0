import type { Archiver } from './Archiver';
import type { FatalErrorSource } from './FatalErrorSource';
import type { FileChooser } from './FileChooser';
import type { FileVault } from './FileVault';
import type { FileViewer } from './FileViewer';
import type { KeyValuePort } from './KeyValuePort';
import type { LocalePreferenceSource } from './LocalePreferenceSource';
import type { MailComposer } from './MailComposer';
import type { PdfPageImages } from './PdfPageImages';
import type { PhotoSource } from './PhotoSource';
import type { ShareSheet } from './ShareSheet';
import type { ViewCapture } from './ViewCapture';

/** What use cases need from the device. */
export interface SystemPorts {
  keyValue: KeyValuePort;
  files: FileVault;
  mail: MailComposer;
  shareSheet: ShareSheet;
  photoSource: PhotoSource;
  viewCapture: ViewCapture;
  pdfPageImages: PdfPageImages;
  archiver: Archiver;
  fileChooser: FileChooser;
  fileViewer: FileViewer;
  fatalErrors: FatalErrorSource;
  localePreferences: LocalePreferenceSource;
  now: () => Date;
  newId: () => string;
}
