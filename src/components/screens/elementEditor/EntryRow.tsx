import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeypadFormContext } from '../../shared/form/KeypadFormContext';
import { FieldGroup, type NumberFieldProps } from '../../shared/form/NumberFieldRow';
import { ActionSheet, type SheetAction } from '../../ui/ActionSheet';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Stack';
import { IndexBadge } from './IndexBadge';

interface EntryRowProps {
  index: number;
  name: string;
  /** The fields among `children`. */
  fields: readonly NumberFieldProps[];
  actions: readonly SheetAction[];
  children: ReactNode;
}

interface MenuButtonProps {
  name: string;
  onOpenChange: (isOpen: boolean) => void;
}

/** Memoized because each key renders every row of the list. */
const MenuButton = memo(function MenuButton({ name, onOpenChange }: MenuButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      label={t('elementEditor.entryMenu', { name })}
      icon={EllipsisVertical}
      color="textMuted"
      onPress={() => onOpenChange(true)}
    />
  );
});

/** One numbered entry of a list of sides or corners, with a menu. */
export function EntryRow({ index, name, fields, actions, children }: EntryRowProps): ReactElement {
  const { focusedPath } = useKeypadFormContext();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <FieldGroup fields={fields}>
      <Row gap={4} align="stretch" style={{ marginRight: -12 }}>
        <IndexBadge index={index} isActive={fields.some(({ path }) => path === focusedPath)} />
        {children}
        <MenuButton name={name} onOpenChange={setIsMenuOpen} />
      </Row>
      {isMenuOpen && (
        <ActionSheet title={name} actions={actions} onClose={() => setIsMenuOpen(false)} />
      )}
    </FieldGroup>
  );
}
