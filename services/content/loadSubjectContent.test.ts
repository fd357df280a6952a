import { getSubjectOutline } from './contentIndex';
import { loadSubjectContent } from './loadSubjectContent';

describe('loadSubjectContent', () => {
  it('loads the chapters that the outline lists', async () => {
    const chapterIds = getSubjectOutline('biology').chapters.map((chapter) => chapter.id);

    const content = await loadSubjectContent('biology');

    expect(Object.keys(content.summariesByChapterId)).toEqual(chapterIds);
  });

  it('rejects for an online subject', async () => {
    await expect(loadSubjectContent('philosophy')).rejects.toThrow('philosophy is not bundled');
  });
});
