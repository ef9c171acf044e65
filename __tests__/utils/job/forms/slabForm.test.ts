import { describe, expect, it } from '@jest/globals';
import type { JobElement, SlabShape } from '../../../../src/utils/api/generated/types.gen';
import {
  createDraftFromElement,
  createEmptyDraft,
} from '../../../../src/utils/job/forms/elementDraft';
import { setFieldInput } from '../../../../src/utils/job/forms/fieldPath';
import { readSlabDraft } from '../../../../src/utils/job/forms/slab/readSlabDraft';
import { createEmptySlabForm } from '../../../../src/utils/job/forms/slab/createSlabForm';
import {
  changePointEntry,
  changeShape,
  insertPoint,
  removePoint,
} from '../../../../src/utils/job/forms/slab/editOutline';
import { toggleAllThickened, toggleEdge } from '../../../../src/utils/job/forms/slab/markEdges';
import type { SlabForm } from '../../../../src/utils/job/forms/slab/slabForm';
import takeoffCases from '../../../fixtures/takeoffCases.json';

const ID = '00000000-0000-4000-8000-000000000001';

function typeFields(form: SlabForm, texts: Record<string, string>) {
  return Object.entries(texts).reduce(
    (next, [path, text]) => setFieldInput(next, path, { text, unitSystem: 'imperial' }),
    form,
  );
}

function createForm(shape: SlabShape, texts: Record<string, string> = {}) {
  return typeFields(createEmptySlabForm(shape, 'imperial'), texts);
}

function createRectangleForm(texts: Record<string, string> = {}) {
  return createForm('rectangle', { 'size.length': '30', 'size.width': '20', ...texts });
}

function createSidesForm(lengthsFt: number[], turn: 'left' | 'right' = 'left') {
  const form = createForm('polygon');
  const sides = lengthsFt.map((length) => ({ length, turn, angle: 90 }));
  return { ...form, size: { ...form.size, sides } };
}

function readForm(form: SlabForm) {
  const names = { id: ID, jobId: ID, name: 'Slab' };
  const draft = createEmptyDraft({ ...names, type: 'slab', unitSystem: 'imperial' });
  return readSlabDraft({ ...draft, form });
}

function thickenEdge(form: SlabForm, edgeIndex: number) {
  return toggleEdge(form, readForm(form).params, 'thickened', edgeIndex);
}

describe('reading a slab form', () => {
  it.each([
    ['size.length', '0', 'belowRange'],
    ['size.length', '1001', 'aboveRange'],
    ['size.length', 'twelve', 'unreadable'],
    ['size.thickness', '0', 'belowRange'],
    ['size.thickness', '25', 'aboveRange'],
  ])('refuses %s of "%s" as %s', (path, text, code) => {
    expect(readForm(createRectangleForm({ [path]: text })).errors).toEqual({ [path]: { code } });
  });

  it('gives no element while a field is empty', () => {
    expect(readForm(createForm('rectangle', { 'size.length': '30' })).element).toBeNull();
  });

  it('refuses a notch as long as the slab', () => {
    const form = changeShape(
      createRectangleForm({ 'size.notchLength': '30', 'size.notchWidth': '5' }),
      'lShape',
    );
    expect(readForm(form).errors).toEqual({
      'size.notchLength': { code: 'notchTooLarge', limitFt: 30 },
    });
  });

  it('reads text in the unit system that it was typed in', () => {
    const form = setFieldInput(createRectangleForm(), 'size.length', {
      text: '3.048',
      unitSystem: 'metric',
    });
    expect(readForm(form).params.outline[1]).toEqual({ x: 10, y: 0 });
  });

  it('starts a metric slab at 100 mm', () => {
    const { params } = readForm(createEmptySlabForm('rectangle', 'metric'));
    expect(params.thicknessIn).toBeCloseTo(3.937008, 6);
  });

  it('centers a cutout that has no position', () => {
    const cutout = { shape: 'rectangle', length: 10, width: 4, left: null, bottom: null } as const;
    const { params } = readForm({ ...createRectangleForm(), cutouts: [cutout] });
    expect(params.cutouts[0]?.outline[0]).toEqual({ x: 10, y: 8 });
  });

  it('previews no cutout while the outline has no corner', () => {
    const form = setFieldInput(
      changePointEntry(createForm('polygon'), 'corners'),
      'size.corners.0.x',
      null,
    );
    const cutout = { shape: 'circle', diameter: 2, left: 1, bottom: 1 } as const;
    expect(readForm({ ...form, cutouts: [cutout] }).params.cutouts).toEqual([]);
  });

  it('reports a cutout past the edge at that cutout', () => {
    const cutout = { shape: 'circle', diameter: 10, left: 25, bottom: null } as const;
    const { errors } = readForm({ ...createRectangleForm(), cutouts: [cutout] });
    expect(errors['cutouts.0']?.code).toBe('cutoutOutside');
  });

  it('reports a thickened edge no deeper than the slab at its depth', () => {
    const form = thickenEdge(createRectangleForm({ 'edges.depth': '4' }), 0);
    expect(readForm(form).errors['edges.depth']?.code).toBe('thickEdgeTooShallow');
  });
});

describe('sides by length and turn', () => {
  it('adds the closing side', () => {
    expect(readForm(createSidesForm([30, 20, 30])).params.outline).toHaveLength(4);
  });

  it('adds no side when the last one ends within 1 in of the start', () => {
    expect(readForm(createSidesForm([30, 20, 30, 19.95])).params.outline).toHaveLength(4);
  });

  it('keeps a thickened side of a clockwise outline on the same ground', () => {
    const { element } = readForm(thickenEdge(createSidesForm([30, 20, 30], 'right'), 0));
    expect(element?.params).toMatchObject({
      outline: [{ x: 0 }, { y: -20 }, { x: 30 }, { x: 30, y: 0 }],
      thickEdges: [{ edgeIndex: 3 }],
    });
  });

  it('reports a crossing at the outline', () => {
    const { errors } = readForm(createSidesForm([24, 14, 16, 20]));
    expect(errors['size.outline']?.code).toBe('selfIntersection');
  });

  it('keeps partly typed sides across a switch to corners and back', () => {
    const polygon = insertPoint(changeShape(createRectangleForm(), 'polygon'), 3);
    const form = typeFields(polygon, { 'size.sides.2.length': '12' });
    const { sides } = changePointEntry(changePointEntry(form, 'corners'), 'sides').size;
    expect(sides.map(({ length }) => length)).toEqual([
      30,
      20,
      { text: '12', unitSystem: 'imperial' },
      null,
    ]);
  });

  it('converts to corners', () => {
    const { corners } = changePointEntry(createSidesForm([30, 20]), 'corners').size;
    expect(corners).toEqual([
      { x: 0, y: 0 },
      { x: 30, y: 0 },
      { x: 30, y: 20 },
    ]);
  });

  it('starts from the rectangle that was entered', () => {
    const { sides } = changeShape(createRectangleForm(), 'polygon').size;
    expect(sides.map(({ length }) => length)).toEqual([30, 20, 30]);
  });
});

describe('edge marks', () => {
  it('follow their side when one is inserted before it', () => {
    const form = insertPoint(thickenEdge(createSidesForm([30, 20, 30]), 2), 1);
    expect(form.edges.thickened).toMatchObject([{ edgeIndex: 3 }]);
  });

  it('go with their side when it is removed', () => {
    const form = removePoint(thickenEdge(createSidesForm([30, 20, 30]), 1), 1);
    expect(form.edges.thickened).toEqual([]);
  });

  it('stay on a thickened closing side when its length is typed', () => {
    const form = insertPoint(thickenEdge(createSidesForm([30, 20, 30]), 3), 3);
    const { params } = readForm(typeFields(form, { 'size.sides.3.length': '20' }));
    expect(params.thickEdges).toMatchObject([{ edgeIndex: 3 }]);
  });

  it('stay on the top and left sides when a rectangle becomes an L', () => {
    const form = changeShape(thickenEdge(thickenEdge(createRectangleForm(), 2), 3), 'lShape');
    expect(form.edges.thickened).toMatchObject([{ edgeIndex: 4 }, { edgeIndex: 5 }]);
  });

  it('stay on the left side when an L becomes a rectangle', () => {
    const form = changeShape(thickenEdge(createForm('lShape'), 5), 'rectangle');
    expect(form.edges.thickened).toMatchObject([{ edgeIndex: 3 }]);
  });

  it('are dropped when a rectangle becomes a circle', () => {
    const form = changeShape(thickenEdge(createRectangleForm(), 2), 'circle');
    expect(form.edges.thickened).toEqual([]);
  });

  it('are dropped when a circle becomes a rectangle', () => {
    const form = changeShape(thickenEdge(createForm('circle'), 2), 'rectangle');
    expect(form.edges.thickened).toEqual([]);
  });

  it('stay only on the edges that an existing points outline also has', () => {
    const polygon = createSidesForm([30, 8, 30]);
    const rectangle = typeFields(changeShape(polygon, 'rectangle'), {
      'size.length': '30',
      'size.width': '20',
    });
    const form = changeShape(thickenEdge(thickenEdge(rectangle, 0), 2), 'polygon');
    expect(form.edges.thickened).toMatchObject([{ edgeIndex: 0 }]);
  });

  it('stay when a rectangle is copied to points', () => {
    const form = changeShape(thickenEdge(createRectangleForm(), 3), 'polygon');
    expect(form.edges.thickened).toMatchObject([{ edgeIndex: 3 }]);
  });

  it('cover all six edges when a slab thickened all round becomes an L', () => {
    const rectangle = createRectangleForm({ 'size.notchLength': '8', 'size.notchWidth': '6' });
    const form = changeShape(toggleAllThickened(rectangle, readForm(rectangle).params), 'lShape');
    expect(readForm(form).params.thickEdges).toHaveLength(6);
  });
});

describe('reopening a slab', () => {
  const slabs = takeoffCases.flatMap(({ job }) =>
    (job.elements as JobElement[])
      .filter(({ type }) => type === 'slab')
      .map((element) => ({ name: job.name, element })),
  );

  it.each(slabs)('leaves "$name" unchanged in metric', ({ element }) => {
    const draft = createDraftFromElement(element, ID, 'metric');
    expect(readSlabDraft(draft).element).toEqual(element);
  });
});
