import { getVariantGroups } from '../subjects/syllabusVariants';
import { convertToChoices, selectVariant } from './subjectChoices';

const [MATH_TRACK_GROUP] = getVariantGroups('mathematics');
const [, PHYSICS_MODULE_GROUP] = getVariantGroups('physics');

describe('selectVariant', () => {
  it('replaces the selection of a single-choice group', () => {
    const selection = { subjectIds: ['mathematics'], variants: ['m1'] };

    expect(selectVariant(selection, MATH_TRACK_GROUP, 'm2').variants).toEqual(['m2']);
  });

  it('replaces the earliest Physics module with a third one', () => {
    const selection = { subjectIds: ['physics'], variants: ['optics', 'mechanics'] };

    const { variants } = selectVariant(selection, PHYSICS_MODULE_GROUP, 'thermodynamics');

    expect(variants).toEqual(['mechanics', 'thermodynamics']);
  });

  it('removes a Physics module that is selected again', () => {
    const selection = { subjectIds: ['physics'], variants: ['optics'] };

    expect(selectVariant(selection, PHYSICS_MODULE_GROUP, 'optics').variants).toEqual([]);
  });
});

describe('convertToChoices', () => {
  it('drops the variants of a subject that is not selected', () => {
    const selection = { subjectIds: ['romanian'], variants: ['real', 'm1'] };

    expect(convertToChoices(selection)).toEqual([{ id: 'romanian', syllabusVariants: ['real'] }]);
  });
});
