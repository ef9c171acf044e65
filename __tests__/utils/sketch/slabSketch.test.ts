import { describe, expect, it } from '@jest/globals';
import type { SlabParams } from '../../../src/utils/api/generated/types.gen';
import { setFieldInput } from '../../../src/utils/job/forms/fieldPath';
import { createFormReader } from '../../../src/utils/job/forms/formReader';
import {
  createEmptySlabForm,
  createSlabForm,
} from '../../../src/utils/job/forms/slab/createSlabForm';
import { changePointEntry } from '../../../src/utils/job/forms/slab/editOutline';
import { readSlabForm } from '../../../src/utils/job/forms/slab/readSlabForm';
import type { SlabForm } from '../../../src/utils/job/forms/slab/slabForm';
import {
  adoptFormDetails,
  applySketchToForm,
  createSketchFromForm,
} from '../../../src/utils/sketch/slabSketch';
import { CASE_JOBS } from '../../fixtures/caseJobs';
import { createRectangleSlab, parsePoints } from '../../fixtures/elements';
import { L_PATIO_POINTS, parseSketch, RECTANGLE_POINTS } from '../../fixtures/sketches';

const EMPTY_FORM = createEmptySlabForm('rectangle', 'imperial');
const PATIO = parseSketch(L_PATIO_POINTS, { arcs: [{ edgeIndex: 4, bulge: 0.5 }] });

function createRectangleForm(overrides: Partial<SlabParams> = {}) {
  return createSlabForm(createRectangleSlab(20, 10, overrides).params, 'imperial');
}

function typeField(form: SlabForm, path: string, text: string) {
  return setFieldInput(form, path, { text, unitSystem: 'imperial' });
}

function readParams(form: SlabForm) {
  return readSlabForm(createFormReader(form), form);
}

describe('createSketchFromForm', () => {
  it('returns null for an incomplete outline', () => {
    expect(createSketchFromForm(EMPTY_FORM)).toBeNull();
  });

  it('ignores an error outside the outline', () => {
    const form = typeField(createRectangleForm(), 'size.thickness', '99');
    expect(createSketchFromForm(form)).toEqual(parseSketch(RECTANGLE_POINTS));
  });
});

describe('applySketchToForm', () => {
  it('changes no slab of the takeoff cases without an edit', () => {
    const forms = CASE_JOBS.flatMap(({ elements }) => elements).flatMap(({ type, params }) =>
      type === 'slab' ? createSlabForm(params, 'imperial') : [],
    );
    const reopenedForms = forms.map((form) => {
      const sketch = createSketchFromForm(form);
      return sketch && readParams(applySketchToForm(form, sketch));
    });
    expect(reopenedForms).toEqual(forms.map(readParams));
  });

  it('gives a form that reads back as the sketch', () => {
    expect(createSketchFromForm(applySketchToForm(EMPTY_FORM, PATIO))).toEqual(PATIO);
  });

  it('keeps an arc when a corner is retyped in the editor', () => {
    const form = changePointEntry(applySketchToForm(EMPTY_FORM, PATIO), 'corners');
    expect(readParams(typeField(form, 'size.corners.1.x', '22'))).toMatchObject({
      outline: parsePoints('0,0 22,0 20,10 12,10 12,16 0,16'),
      arcs: [{ edgeIndex: 4, bulge: 0.5 }],
    });
  });

  it('keeps the thickness as typed', () => {
    const form = applySketchToForm(typeField(EMPTY_FORM, 'size.thickness', '5 1/'), PATIO);
    expect(form.size.thickness).toEqual({ text: '5 1/', unitSystem: 'imperial' });
  });

  it('keeps a cutout in position when the bounds change', () => {
    const cutouts = [{ outline: parsePoints('2,2 4,2 4,4 2,4'), arcs: [] }];
    const sketch = parseSketch('-5,0 20,0 20,10 -5,10', { cutouts });
    expect(readParams(applySketchToForm(createRectangleForm({ cutouts }), sketch))).toMatchObject({
      cutouts,
    });
  });

  it('keeps the size of each thickened edge at its new index', () => {
    const thickEdges = [
      { edgeIndex: 0, widthIn: 12, depthIn: 12 },
      { edgeIndex: 3, widthIn: 18, depthIn: 24 },
    ];
    const shiftedEdges = thickEdges.map((edge) => ({ ...edge, edgeIndex: edge.edgeIndex + 2 }));
    const sketch = { ...PATIO, thickEdges: shiftedEdges };
    const form = applySketchToForm(createRectangleForm({ thickEdges }), sketch);
    expect(readParams(form).thickEdges).toEqual(shiftedEdges);
  });
});

describe('adoptFormDetails', () => {
  it('thickens every edge of a first outline when the form asks for it', () => {
    const form = { ...EMPTY_FORM, edges: { ...EMPTY_FORM.edges, isEveryEdgeThickened: true } };
    const { thickEdges } = adoptFormDetails(form, PATIO);
    expect(thickEdges.map(({ edgeIndex }) => edgeIndex)).toEqual([0, 1, 2, 3, 4, 5]);
  });

  it('returns the same sketch when the form has no details', () => {
    expect(adoptFormDetails(EMPTY_FORM, PATIO)).toBe(PATIO);
  });
});
