import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  listMarkedEdgeIndexes,
  toggleAllThickened,
  toggleEdge,
  type EdgeTool,
} from '../../../utils/job/forms/slab/markEdges';
import { useKeypadFormContext } from '../../shared/form/KeypadFormContext';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ToggleChip } from '../../ui/ToggleChip';
import { getEdgeName } from './getEdgeName';
import type { SectionProps } from './sectionProps';
import { ThickenedEdgeFields } from './ThickenedEdgeFields';

interface EdgesSectionProps extends SectionProps {
  /** What a tap on an edge marks, here and on the drawing. */
  tool: EdgeTool;
  onToolChange: (tool: EdgeTool) => void;
}

export function EdgesSection({
  form,
  params,
  onChange,
  tool,
  onToolChange,
}: EdgesSectionProps): ReactElement {
  const { t } = useTranslation();
  const { blurField, requestedPath } = useKeypadFormContext();
  const markedIndexes = listMarkedEdgeIndexes(params, tool);
  const hasFields = params.thickEdges.length > 0 && (tool === 'thickened' || requestedPath);

  return (
    <>
      <SegmentedControl
        label={t('slabEditor.edgeTool')}
        options={(['thickened', 'unformed'] as const).map((value) => ({
          value,
          label: t(`slabEditor.edgeTools.${value}`),
        }))}
        value={tool}
        onChange={(value) => {
          blurField();
          onToolChange(value);
        }}
      />
      <Text variant="caption" color="textMuted">
        {t(`slabEditor.edgeHints.${tool}`)}
      </Text>
      <Row gap={6} isWrapping>
        {tool === 'thickened' && (
          <ToggleChip
            label={t('slabEditor.allEdges')}
            isChecked={markedIndexes.length === params.outline.length}
            onPress={() => onChange(toggleAllThickened(form, params))}
          />
        )}
        {params.outline.map((_, edgeIndex) => (
          <ToggleChip
            key={edgeIndex}
            label={getEdgeName(params.shape, edgeIndex, t)}
            isChecked={markedIndexes.includes(edgeIndex)}
            onPress={() => onChange(toggleEdge(form, params, tool, edgeIndex))}
          />
        ))}
      </Row>
      {hasFields && <ThickenedEdgeFields form={form} params={params} onChange={onChange} />}
    </>
  );
}
