import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listEdges } from '../../../utils/geometry/contour';
import { ListCard } from '../../ui/Card';
import { useFormatter } from '../../ui/FormatterContext';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { describeEdge } from './edgeMeasures';
import type { SketchPad } from './useSketchPad';

interface OutlineListSheetProps {
  pad: SketchPad;
  onClose: () => void;
}

/** Offers every edit without a gesture. Each action closes the sheet to show its result. */
export function OutlineListSheet({ pad, onClose }: OutlineListSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatPlanLength } = formatter;

  function createHandler(action: () => void): () => void {
    return () => {
      onClose();
      action();
    };
  }

  return (
    <Sheet title={t('sketchPad.list.title')} onClose={onClose}>
      <Text role="heading" variant="label" color="textMuted">
        {t('sketchPad.list.edges')}
      </Text>
      <ListCard>
        {listEdges(pad.sketch).map((edge, edgeIndex) => (
          <Row key={edgeIndex}>
            <Column flex={1}>
              <ListRow
                title={t('sketchPad.edge', { number: edgeIndex + 1 })}
                subtitle={describeEdge(edge, t, formatter)}
                onPress={createHandler(() => pad.openEdge(edgeIndex))}
              />
            </Column>
            <IconButton
              label={t('sketchPad.list.addCorner', { number: edgeIndex + 1 })}
              icon={CirclePlus}
              color="textMuted"
              onPress={createHandler(() =>
                pad.commitEdit({ type: 'addCorner', edgeIndex, ratio: 0.5 }),
              )}
            />
          </Row>
        ))}
      </ListCard>
      <Text role="heading" variant="label" color="textMuted">
        {t('sketchPad.list.corners')}
      </Text>
      <ListCard>
        {pad.sketch.outline.map(({ x, y }, cornerIndex) => (
          <Row key={cornerIndex}>
            <Column flex={1}>
              <ListRow
                title={t('sketchPad.corner', { number: cornerIndex + 1 })}
                subtitle={t('sketchPad.position', {
                  x: formatPlanLength(x),
                  y: formatPlanLength(y),
                })}
                onPress={createHandler(() => pad.entryControls.openEntry('x', cornerIndex))}
              />
            </Column>
            <IconButton
              label={t('sketchPad.list.removeCorner', { number: cornerIndex + 1 })}
              icon={Eraser}
              color="textMuted"
              onPress={createHandler(() => pad.commitEdit({ type: 'removeCorner', cornerIndex }))}
            />
          </Row>
        ))}
      </ListCard>
    </Sheet>
  );
}
