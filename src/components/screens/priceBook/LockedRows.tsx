import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { ListCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Skeleton } from '../../ui/Skeleton';
import { Row } from '../../ui/Stack';

interface LockedRowsProps {
  rows: readonly { title: string; detail: string }[];
  /** The last cell of the card. */
  children?: ReactNode;
}

/** A card of rows with a lock where each amount would be. */
export function LockedRows({ rows, children }: LockedRowsProps): ReactElement {
  return (
    <ListCard>
      {rows.map(({ title, detail }) => (
        <ListRow
          key={title}
          title={title}
          subtitle={detail}
          trailing={
            <Row gap={12}>
              <Skeleton $height={14} style={{ width: 64 }} />
              <Icon glyph={Lock} color="textMuted" size={18} />
            </Row>
          }
        />
      ))}
      {children}
    </ListCard>
  );
}
