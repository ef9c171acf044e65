import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { zPop } from '../../../utils/api/generated/zod.gen';
import { updateWall } from '../../../utils/job/forms/foundation/editLayout';
import { getPopPath } from '../../../utils/job/forms/foundation/layoutPaths';
import { removeAt, replaceAt } from '../../../utils/job/forms/lists';
import { NumberFieldRow } from '../../shared/form/NumberFieldRow';
import { IconButton } from '../../ui/IconButton';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { LayoutProps } from './tabProps';

const FIELD_NAMES = ['width', 'depth', 'offset'] as const;

/** The fields of each pop of one wall. */
export function PopFields({
  layout,
  wallIndex,
  onChange,
  onRemove,
}: LayoutProps & { wallIndex: number }): ReactElement[] {
  const { t } = useTranslation();
  const pops = layout.walls[wallIndex]?.pops ?? [];

  return pops.map((pop, popIndex) => {
    const name = t('foundationEditor.pop', { number: popIndex + 1 });
    const fields = FIELD_NAMES.map((fieldName) => ({
      path: `${getPopPath(wallIndex, popIndex)}.${fieldName}`,
      label: t(`foundationEditor.popFields.${fieldName}`),
      name: t(`foundationEditor.popFieldNames.${fieldName}`, { name }),
      ...(fieldName === 'offset' && { placeholder: t('foundationEditor.centered'), flex: 1.3 }),
    }));

    return (
      <Column key={popIndex} gap={6}>
        <Row gap={8} style={{ marginRight: -12 }}>
          <Text variant="bodyStrong">{name}</Text>
          <Column flex={1}>
            <SegmentedControl
              label={t('foundationEditor.popType', { name })}
              options={zPop.shape.type.options.map((value) => ({
                value,
                label: t(`foundationEditor.popTypes.${value}`),
              }))}
              value={pop.type}
              onChange={(type) => {
                const nextPops = replaceAt(pops, popIndex, { ...pop, type });
                onChange(updateWall(layout, wallIndex, { pops: nextPops }));
              }}
            />
          </Column>
          <IconButton
            label={t('elementEditor.removeEntry', { name })}
            icon={Trash}
            color="textMuted"
            onPress={() =>
              onRemove(updateWall(layout, wallIndex, { pops: removeAt(pops, popIndex) }), name)
            }
          />
        </Row>
        <NumberFieldRow fields={fields} />
      </Column>
    );
  });
}
