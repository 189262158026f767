import { between, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { DateRange } from '@/models/local-date';

/** Returns the condition that `column` lies in `range`, or no condition without a range. */
export function createRangeFilter(column: SQLWrapper, range?: DateRange): SQL | undefined {
  return range && between(column, range.from, range.to);
}
