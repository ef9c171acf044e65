import type { ReactElement } from 'react';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

/** A card's title with `detail` beside it, or under it when the two do not fit on one line. */
export function CardHeading({ title, detail }: { title: string; detail: string }): ReactElement {
  return (
    <Row isWrapping align="baseline" justify="space-between" style={{ columnGap: 8 }}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text variant="caption" color="textMuted">
        {detail}
      </Text>
    </Row>
  );
}
