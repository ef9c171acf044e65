import type { ReactElement } from 'react';
import { ListCard } from './Card';
import { Icon, type IconGlyph } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconGlyph;
  onPress: () => void;
  isDestructive?: boolean;
}

interface ActionSheetProps {
  title: string;
  actions: readonly SheetAction[];
  /** Called on dismissal, and before the chosen action's `onPress`. */
  onClose: () => void;
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListCard>
        {actions.map(({ label, icon, onPress, isDestructive }) => {
          const color = isDestructive ? 'riskHigh' : 'text';
          return (
            <ListRow
              key={label}
              title={label}
              titleColor={color}
              leading={<Icon glyph={icon} color={color} />}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          );
        })}
      </ListCard>
    </Sheet>
  );
}
