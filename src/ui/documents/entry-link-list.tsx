import type { ReactElement } from 'react';

import { useFormatter } from '@/hooks/use-session';
import { formatEntryName, type LinkedEntry } from '@/models/attachment';
import { AppText } from '@/ui/components/app-text';
import { Icon } from '@/ui/components/icon';
import { ListRow } from '@/ui/components/list-row';
import { CardList } from '@/ui/records/card-list';
import { ENTRY_STYLES } from '@/ui/records/entry-icons';

const NOT_LINKED_ROW = {
  title: 'Not linked',
  subtitle: 'Keep it in Documents only',
  icon: 'unlink',
  tint: 'neutral',
} as const;

interface Props {
  entries: readonly LinkedEntry[];
  selectedId: string | null;
  onSelect: (entry: LinkedEntry | null) => void;
}

export function EntryLinkList({ entries, selectedId, onSelect }: Props): ReactElement {
  const formatter = useFormatter();
  return (
    <CardList
      items={[null, ...entries]}
      initialRowCount={12}
      getKey={(entry) => entry?.id ?? 'none'}
      header={
        <AppText color="textMuted">
          {entries.length === 0
            ? 'Add a lab result or an imaging examination first, then link this document to it.'
            : 'Choose the lab result or examination that this document belongs to.'}
        </AppText>
      }
      renderRow={(entry) => {
        const isSelected = (entry?.id ?? null) === selectedId;
        const rowProps = entry && {
          ...ENTRY_STYLES[entry.type],
          title: formatter.formatDate(entry.date),
          subtitle: formatEntryName(entry),
        };
        return (
          <ListRow
            {...(rowProps ?? NOT_LINKED_ROW)}
            role="radio"
            aria-checked={isSelected}
            trailing={isSelected ? <Icon name="check" color="primary" /> : null}
            onPress={() => onSelect(entry)}
          />
        );
      }}
    />
  );
}
