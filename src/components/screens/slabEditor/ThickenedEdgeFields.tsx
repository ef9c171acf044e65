import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listThickenedEntries } from '../../../utils/job/forms/slab/markEdges';
import type { EdgesForm } from '../../../utils/job/forms/slab/slabForm';
import { NumberFieldRow } from '../../shared/form/NumberFieldRow';
import { CheckRow } from '../../ui/CheckRow';
import { getEdgeName } from './getEdgeName';
import type { SectionProps } from './sectionProps';

export function ThickenedEdgeFields({ form, params, onChange }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { edges } = form;

  function changeEdges(changes: Partial<EdgesForm>): void {
    onChange({ ...form, edges: { ...edges, ...changes } });
  }

  return (
    <>
      <NumberFieldRow
        fields={[
          { path: 'edges.width', label: t('slabEditor.edgeWidth') },
          { path: 'edges.depth', label: t('slabEditor.edgeDepth') },
          { path: 'edges.barCount', label: t('slabEditor.edgeBarCount') },
        ]}
      />
      <CheckRow
        label={t('slabEditor.sizePerEdge')}
        isChecked={edges.hasSizePerEdge}
        onChange={(hasSizePerEdge) =>
          changeEdges({
            hasSizePerEdge,
            isEveryEdgeThickened: false,
            thickened: listThickenedEntries(edges, params),
          })
        }
      />
      {edges.hasSizePerEdge &&
        params.thickEdges.map(({ edgeIndex }, index) => (
          <NumberFieldRow
            key={edgeIndex}
            fields={(['width', 'depth'] as const).map((name) => ({
              path: `edges.thickened.${index}.${name}`,
              label: t(`slabEditor.ownEdgeSize.${name}`, {
                edge: getEdgeName(params.shape, edgeIndex, t),
              }),
              placeholder: t('slabEditor.sameSize'),
            }))}
          />
        ))}
      <CheckRow
        label={t('slabEditor.slopedEdges')}
        hint={t('slabEditor.slopedEdgesHint')}
        isChecked={edges.hasSlopedEdges}
        onChange={(hasSlopedEdges) => changeEdges({ hasSlopedEdges })}
      />
      <CheckRow
        label={t('slabEditor.bolts')}
        isChecked={edges.hasBolts}
        onChange={(hasBolts) => changeEdges({ hasBolts })}
      />
      {edges.hasBolts && (
        <NumberFieldRow
          fields={[{ path: 'edges.boltSpacing', label: t('slabEditor.boltSpacing') }]}
        />
      )}
    </>
  );
}
