import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addPop, convertToWalls, insertWall } from '../../../utils/job/forms/foundation/editLayout';
import type {
  FoundationForm,
  LayoutForm,
} from '../../../utils/job/forms/foundation/foundationForm';
import {
  getInteriorFootingPath,
  getPopPath,
  getWallLengthPath,
} from '../../../utils/job/forms/foundation/layoutPaths';
import { MAX_LIST_LENGTH } from '../../../utils/job/forms/lists';
import { useKeypadFormContext } from '../../shared/form/KeypadFormContext';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/Stack';

interface AddButtonsProps {
  form: FoundationForm;
  /** The wall that receives a new pop. */
  wallIndex: number;
  onChange: (layout: LayoutForm) => void;
}

export function AddButtons({ form, wallIndex, onChange }: AddButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { focusField } = useKeypadFormContext();
  const { layout, section } = form;
  const { walls, interiorFootings } = layout;
  const popCount = walls[wallIndex]?.pops.length ?? 0;

  function appendWall(): void {
    const wallsLayout = convertToWalls(layout);
    onChange(insertWall(wallsLayout, wallsLayout.walls.length));
    focusField(getWallLengthPath('walls', wallsLayout.walls.length));
  }

  function appendPop(): void {
    onChange(addPop(layout, wallIndex));
    focusField(`${getPopPath(wallIndex, popCount)}.width`);
  }

  function appendFooting(): void {
    const footing = { length: null, width: section.footingWidth, depth: section.footingDepth };
    onChange({ ...layout, interiorFootings: [...interiorFootings, footing] });
    focusField(`${getInteriorFootingPath(interiorFootings.length)}.length`);
  }

  const wallName = t('foundationEditor.wall', { number: wallIndex + 1 });
  const buttons = [
    { key: 'wall', name: t('foundationEditor.addWall'), count: walls.length, onPress: appendWall },
    {
      key: 'pop',
      name: t('foundationEditor.addPop', { name: wallName }),
      count: popCount,
      onPress: appendPop,
    },
    {
      key: 'footing',
      name: t('foundationEditor.addFooting'),
      count: interiorFootings.length,
      onPress: appendFooting,
    },
  ] as const;

  return (
    <Row gap={8} isWrapping>
      {buttons.map(({ key, name, count, onPress }) => (
        <Column key={key} style={{ flexGrow: 1 }}>
          <Button
            icon={Plus}
            label={t(`foundationEditor.addLabels.${key}`)}
            accessibilityLabel={name}
            isDisabled={count >= MAX_LIST_LENGTH}
            onPress={onPress}
          />
        </Column>
      ))}
    </Row>
  );
}
