import type { PriceFields } from '../../src/features/price-list/domain/PriceList';

export const samplePrices: PriceFields[] = [
  { kind: 'item', code: 'FLT-2025', description: 'Pleated filter 20x25x2', unit: 'ea', rate: 12.5 },
  { kind: 'item', code: 'SP-08', description: 'Spiral duct 8 in, 26 ga', unit: 'ft', rate: 6.35 },
  { kind: 'item', code: 'SP-12', description: 'Spiral duct 12 in, 26 ga', unit: 'ft', rate: 9.1 },
  { kind: 'item', code: 'VD-08', description: 'Volume damper 8 in', unit: 'ea', rate: 38 },
  { kind: 'item', code: 'DS-1', description: 'Duct sealant', unit: 'gal', rate: 42 },
  { kind: 'labour', code: '', description: 'Journeyman', unit: '', rate: 95 },
  { kind: 'labour', code: '', description: 'Apprentice', unit: '', rate: 62 },
];
