import type { RecordCounts } from '@/models/record-counts';
import { countRecords } from '@/storage/backup-repository';

import type { Services } from './services';

export function loadRecordCounts(services: Services): RecordCounts {
  return countRecords(services.getDatabase());
}
