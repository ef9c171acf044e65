import type { ReactElement } from 'react';
import { Text } from './Text';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text variant="label" color="textMuted" role="heading" style={{ marginTop: 8, marginLeft: 2 }}>
      {children}
    </Text>
  );
}
