import type { Company } from '../../src/domain/entities/Company';
import type { ProjectEntry } from '../../src/features/projects/domain/projectEntry';

export const sampleCompany: Partial<Company> = {
  name: 'Northline Mechanical Ltd.',
  addressLines: ['1840 Foundry Road', 'Burnaby, BC V5A 3C8'],
  phone: '604-555-0142',
  email: 'office@northline.example',
  yourName: 'Sam Okafor',
  taxName: 'GST',
  taxId: '12345 6789 RT0001',
  defaultTaxPct: 5,
  checklists: [
    {
      id: 'service-van',
      name: 'Service van',
      text: 'Outside:\nTires and lights\nLadder rack locked\n\nInside:\nCylinders strapped\nExtinguisher charged',
    },
  ],
};

export const clinicProject: Partial<ProjectEntry> = {
  name: 'Harbour View Clinic',
  jobNumber: '2614',
  siteAddress: '220 Esplanade, North Vancouver',
  contacts: [
    {
      id: 'dana',
      name: 'Dana Whitfield',
      role: 'Project manager',
      email: 'dana@harbourview.example',
      phone: '604-555-0117',
    },
    {
      id: 'omar',
      name: 'Omar Haddad',
      role: 'Mechanical consultant',
      email: 'omar@haddad.example',
      phone: '',
    },
  ],
};

export const schoolProject: Partial<ProjectEntry> = {
  name: 'Mill Road School',
  jobNumber: '2631',
  siteAddress: '75 Mill Road, Coquitlam',
  contacts: [
    {
      id: 'priya',
      name: 'Priya Raman',
      role: 'Facilities',
      email: 'priya@millroad.example',
      phone: '',
    },
  ],
};
