import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

interface EntryHeaderProps {
  name: string;
  /** Omitted for an entry that the list needs. */
  onRemove?: () => void;
}

/** The title of a list entry that has several rows of fields. */
export function EntryHeader({ name, onRemove }: EntryHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row justify="space-between" style={{ minHeight: 48, marginVertical: -6, marginLeft: 2 }}>
      <Text variant="bodyStrong">{name}</Text>
      {onRemove && (
        <IconButton
          label={t('elementEditor.removeEntry', { name })}
          icon={Trash}
          color="textMuted"
          onPress={onRemove}
        />
      )}
    </Row>
  );
}
