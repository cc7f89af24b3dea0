import equal from 'fast-deep-equal';
import { z } from 'zod';
import type { Core } from '../../../application/Core';
import type { ValueStore } from '../../../domain/repositories/ValueStore';
import {
  applyIdentity,
  phoneDescriptionSchema,
  type PhoneDescription,
  type PhoneIdentity,
} from '../domain/phoneIdentity';

/** This phone's name and initials, and those of the phones whose backups it has restored. */
export class PhoneRegistry {
  private readonly knownPhones: ValueStore<PhoneDescription[]>;

  constructor(private readonly deps: Pick<Core, 'openValue' | 'companyStore' | 'newId'>) {
    this.knownPhones = deps.openValue({
      key: 'knownPhones',
      schema: z.array(phoneDescriptionSchema),
      blank: [],
      disposable: true,
    });
  }

  listKnownPhones(): Promise<PhoneDescription[]> {
    return this.knownPhones.get();
  }

  async rememberPhone(phone: PhoneDescription): Promise<void> {
    await this.knownPhones.update(phones =>
      !phone.initials || phones.some(known => equal(known, phone))
        ? phones
        : [...phones.filter(({ phoneId }) => phoneId !== phone.phoneId), phone],
    );
  }

  async saveIdentity(identity: PhoneIdentity): Promise<void> {
    await this.deps.companyStore.update(company =>
      applyIdentity(company, identity, this.deps.newId),
    );
  }
}
