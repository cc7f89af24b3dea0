import type { Company } from '../../domain/entities/Company';
import type { FieldForm } from '../../domain/entities/FieldForm';
import type { JobProject } from '../../domain/entities/JobProject';

export interface BuiltPdf {
  /** A temporary path that the builder owns. Copy the file to keep it. */
  uri: string;
  bytes: number;
  pages: number;
}

export interface PdfBuildOptions {
  project: JobProject;
  /** From 0 to 1. */
  onProgress?(done: number): void;
  /** Once aborted, the build rejects with CancelledError before its next page. */
  signal?: AbortSignal;
  /** A `YYYY-MM-DD` date to print, which tells this copy from others of its revision. */
  asOfDate?: string;
}

export interface PdfBuilder {
  build(form: FieldForm, company: Company, options: PdfBuildOptions): Promise<BuiltPdf>;
}
