import { createUniqueName } from '../../../src/utils/job/createUniqueName';

describe('createUniqueName', () => {
  it('keeps an unused name', () => {
    expect(createUniqueName('Slab', ['Patio'])).toBe('Slab');
  });

  it('continues the numbering of a numbered name', () => {
    expect(createUniqueName('Slab 2', ['Slab', 'Slab 2'])).toBe('Slab 3');
  });

  it('shortens an 80-character name to fit its number', () => {
    const name = 'x'.repeat(80);
    expect(createUniqueName(name, [name])).toBe(`${'x'.repeat(78)} 2`);
  });

  it('does not split a surrogate pair', () => {
    const name = `${'x'.repeat(77)}🚧x`;
    expect(createUniqueName(name, [name])).toBe(`${'x'.repeat(77)} 2`);
  });
});
