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
  onProgress(done: number): void;
}

export interface PdfBuilder {
  build(form: FieldForm, company: Company, options: PdfBuildOptions): Promise<BuiltPdf>;
}
