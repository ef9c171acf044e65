import DxfParser, { type ILineEntity, type ILwpolylineEntity } from 'dxf-parser';
import { tapButton } from '../support/actions';
import { openSlabResults, shareFile } from '../support/planSheet';
import { expect, test } from '../support/test';

function listOutlineLengths(text: string): number[] {
  const entities = new DxfParser().parseSync(text)?.entities ?? [];
  return entities
    .filter((entity): entity is ILineEntity | ILwpolylineEntity => 'vertices' in entity)
    .filter(({ layer }) => /outline/i.test(layer))
    .flatMap(({ vertices }) =>
      vertices.flatMap((start, index) => {
        const end = vertices[index + 1];
        return end ? Math.hypot(end.x - start.x, end.y - start.y) : [];
      }),
    );
}

test('a trial user exports a DXF in which a 30 ft edge is 30 units long', async ({ page }) => {
  await openSlabResults(page, 'trial');
  await tapButton(page, 'Plan sheet');
  const { bytes } = await shareFile(page, 'DXF');
  expect(new Set(listOutlineLengths(bytes.toString()))).toEqual(new Set([30, 20]));
});
