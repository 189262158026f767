import type { ComponentProps, ReactElement } from 'react';

import { QueryView } from '@/ui/components/query-view';
import { ScreenBody } from '@/ui/components/screen-body';

/** A `QueryView` for content that scrolls itself. Its error state gets margins and scrolls too. */
export function ListQueryView<Data>(props: ComponentProps<typeof QueryView<Data>>): ReactElement {
  return (
    <ScreenBody isScrollable={props.query.isError}>
      <QueryView {...props} />
    </ScreenBody>
  );
}
