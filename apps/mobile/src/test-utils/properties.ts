import fc from 'fast-check';

import { addDays } from '@/domain/days';

/** Zones with daylight saving in both hemispheres, at midnight, by half an hour, and far from UTC. */
export const AWKWARD_ZONES = [
  'America/New_York',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

export const anyDate = fc.integer({ min: 0, max: 4000 }).map((days) => addDays('2020-01-01', days));
