import { getActiveVariants, isInSyllabus } from './syllabusVariants';

describe('getActiveVariants', () => {
  it('returns only the selected variant of a group', () => {
    expect(getActiveVariants('mathematics', ['m2'])).toEqual(['m2']);
  });

  it('returns every variant of a group that has no selection', () => {
    const activeVariants = getActiveVariants('physics', ['mechanics', 'optics']);

    expect(activeVariants).toEqual(['teoretic', 'tehnologic', 'mechanics', 'optics']);
  });
});

describe('isInSyllabus', () => {
  it('includes material that requires no variant', () => {
    expect(isInSyllabus([], ['m2'])).toBe(true);
  });

  it('excludes material when one required variant is inactive', () => {
    expect(isInSyllabus(['optics', 'teoretic'], ['optics', 'tehnologic'])).toBe(false);
  });
});
