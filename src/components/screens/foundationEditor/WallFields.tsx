import BetweenHorizontalStart from 'lucide-react-native/icons/between-horizontal-start';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { insertWall, updateWall } from '../../../utils/job/forms/foundation/editLayout';
import { getWallLengthPath, getWallPath } from '../../../utils/job/forms/foundation/layoutPaths';
import { MAX_LIST_LENGTH, removeAt } from '../../../utils/job/forms/lists';
import { useKeypadFormContext } from '../../shared/form/KeypadFormContext';
import { Button } from '../../ui/Button';
import { LegRow } from '../elementEditor/LegRow';
import type { LayoutProps } from './tabProps';

/** The length of a wall, the turn after it, and its menu. */
export function WallFields({
  layout,
  wallIndex,
  onChange,
  onRemove,
}: LayoutProps & { wallIndex: number }): ReactElement {
  const { t } = useTranslation();
  const { focusField } = useKeypadFormContext();
  const { walls } = layout;
  const name = t('foundationEditor.wall', { number: wallIndex + 1 });
  const canAdd = walls.length < MAX_LIST_LENGTH;

  function addWall(index: number): void {
    onChange(insertWall(layout, index));
    focusField(getWallLengthPath('walls', index));
  }

  const insertAction = {
    label: t('elementEditor.insertBefore'),
    icon: BetweenHorizontalStart,
    onPress: () => addWall(wallIndex),
  };
  const removeAction = {
    label: t('elementEditor.remove'),
    icon: Trash,
    isDestructive: true,
    onPress: () => onRemove({ ...layout, walls: removeAt(walls, wallIndex) }, name),
  };
  const addButton = (
    <Button
      label={t('foundationEditor.addLabels.wall')}
      accessibilityLabel={t('foundationEditor.addNextWall')}
      icon={Plus}
      isDisabled={!canAdd}
      onPress={() => addWall(walls.length)}
    />
  );

  return (
    <LegRow
      path={getWallPath(wallIndex)}
      index={wallIndex}
      name={name}
      turn={walls[wallIndex]?.turn ?? 'left'}
      addButton={wallIndex === walls.length - 1 ? addButton : undefined}
      actions={[...(canAdd ? [insertAction] : []), ...(walls.length > 1 ? [removeAction] : [])]}
      onTurnChange={(turn) => onChange(updateWall(layout, wallIndex, { turn }))}
    />
  );
}
