import { msg } from '@lingui/core/macro';
import { z } from 'zod';
import { findKeptPaths } from './entities/primitives';
import { NewerDataError } from './errors';
import type { FormDefinition } from './FormDefinition';

function throwNewerDataError(): never {
  throw new NewerDataError();
}

const genericName = msg`Form`;

/** Stands for a type from a later release. Its forms are listed and backed up, but do not open. */
export const unknownDefinition: FormDefinition = {
  type: '',
  name: genericName,
  purpose: genericName,
  standingRecipientsLabel: genericName,
  defaultPrefix: '',
  schema: z.looseObject({}),
  signedBy: { role: '', roleName: genericName },
  needsSignature: () => false,
  listTitle: () => '',
  keyDetails: () => [],
  files: data => findKeptPaths(JSON.stringify(data)),
  blank: throwNewerDataError,
  blocks: throwNewerDataError,
  duplicate: throwNewerDataError,
};
