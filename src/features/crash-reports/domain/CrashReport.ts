/* eslint-disable lingui/no-unlocalized-strings -- A crash report is read by developers. */
import { z } from 'zod';
import { instantSchema } from '../../../domain/entities/primitives';

export const maxReportCount = 5;
const maxFrameCount = 30;
const maxFrameLength = 200;

/** A Hermes or V8 frame that ends in a source position. */
const stackFramePattern = /^at .*:\d+:\d+\)?$/;

export const crashReportSchema = z.object({
  id: z.string(),
  occurredAt: instantSchema,
  /** The app version and the operating system. */
  environment: z.string(),
  /** True if the app terminated, false if the error boundary caught the error. */
  isFatal: z.boolean(),
  errorName: z.string(),
  stackFrames: z.array(z.string()),
});
export type CrashReport = z.infer<typeof crashReportSchema>;

/** Returns the type and stack frames of `error`. Its message may quote a form, so it is dropped. */
export function redactError(error: unknown): Pick<CrashReport, 'errorName' | 'stackFrames'> {
  if (!(error instanceof Error)) {
    return { errorName: `Thrown ${typeof error}`, stackFrames: [] };
  }
  return {
    errorName: error.name,
    stackFrames: (error.stack ?? '')
      .replace(error.message, '')
      .split('\n')
      .map(line => line.trim())
      .filter(line => stackFramePattern.test(line))
      .slice(0, maxFrameCount)
      .map(line => line.slice(0, maxFrameLength)),
  };
}

/** Returns the content of the text file that the user shares. */
export function formatCrashReports(reports: CrashReport[]): string {
  return reports
    .map(report =>
      [
        `${report.occurredAt} ${report.environment}`,
        `${report.errorName} (${report.isFatal ? 'fatal' : 'caught by the error boundary'})`,
        ...report.stackFrames.map(frame => `  ${frame}`),
        '',
      ].join('\n'),
    )
    .join('\n');
}
