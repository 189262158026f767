import type { UseQueryResult } from '@tanstack/react-query';

import type { Medicine } from '@/models/medicine';
import { loadMedicines } from '@/services/medicines';

import { useDataQuery } from './use-data-query';

export function useMedicinesQuery(): UseQueryResult<Medicine[]> {
  return useDataQuery(['schedule', 'medicines'], loadMedicines);
}
