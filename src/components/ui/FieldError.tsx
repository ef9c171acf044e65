import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <Row role="alert" aria-live="polite" gap={6} style={{ marginHorizontal: 2 }}>
      <Icon glyph={CircleAlert} color="riskHigh" size={16} />
      <Text variant="captionStrong" color="riskHigh">
        {message}
      </Text>
    </Row>
  );
}
