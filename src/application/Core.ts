import type { Company } from '../domain/entities/Company';
import type { FormCatalog } from '../domain/FormCatalog';
import type { BatchStore } from '../domain/repositories/BatchStore';
import type { ScanRequest, ScanStep } from '../domain/repositories/FileReferenceScan';
import type { FormStore } from '../domain/repositories/FormStore';
import type { ProjectStore } from '../domain/repositories/ProjectStore';
import type { OpenValue, ValueStore } from '../domain/repositories/ValueStore';
import type { Easel } from './Easel';
import type { LocaleService } from './LocaleService';
import type { PdfBuilder } from './ports/PdfBuilder';
import type { SystemPorts } from './ports/SystemPorts';
import type { FormSessions } from './sessions/FormSessions';
import type { TurnQueue } from './TurnQueue';

export interface Stores {
  formStore: FormStore;
  projectStore: ProjectStore;
  companyStore: ValueStore<Company>;
  openValue: OpenValue;
  batchStore: BatchStore;
  /** One step of a search for every file path that occurs in a stored value. */
  scanFileReferences(request: ScanRequest): Promise<ScanStep>;
  /** Serializes the file clean-up with a restore, which may reuse the name of an orphaned file. */
  fileLock: TurnQueue;
}

/** The interfaces that every feature may use. A use case picks the ones that it needs. */
export interface Core extends Omit<SystemPorts, 'keyValue'>, Stores {
  catalog: FormCatalog;
  easel: Easel;
  locales: LocaleService;
  sessions: FormSessions;
  pdfBuilder: PdfBuilder;
}
