import type { ReactElement } from 'react';
import { ListCard } from '../ui/Card';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

interface ReadOnlyFieldsProps {
  fields: readonly { label: string; value: string }[];
}

/** Lists the `fields` whose value is not empty. */
export function ReadOnlyFields({ fields }: ReadOnlyFieldsProps): ReactElement {
  return (
    <ListCard>
      {fields
        .filter(({ value }) => value !== '')
        .map(({ label, value }) => (
          <Column key={label} gap={2} style={{ paddingHorizontal: 14, paddingVertical: 10 }}>
            <Text variant="label" color="textMuted">
              {label}
            </Text>
            <Text selectable variant="title">
              {value}
            </Text>
          </Column>
        ))}
    </ListCard>
  );
}
