import type { SubjectOutline } from '@/domain/content/contentTypes';
import {
  createCardDocument,
  createSubjectDocuments,
  createWorkDocument,
} from '@/domain/search/createDocuments';
import {
  createIndexEntry,
  type IndexEntry,
  type SearchDocument,
} from '@/domain/search/searchIndex';
import { WORK_OUTLINES } from '@/generated/works';
import { readStoredCopy } from '@/services/content/loadOnlineSubject';
import { loadSubjectContent } from '@/services/content/loadSubjectContent';
import { type Checkpoint, createCheckpoint } from '@/services/createCheckpoint';
import { loadWorkContent } from '@/services/works/workIndex';
import type { AppThunk } from '@/store/createAppStore';
import { selectOwnPacks } from '@/store/flashcards/ownPacks';
import { loadPackCards } from '@/store/flashcards/packs';
import { selectSyllabus } from '@/store/subjects/syllabus';

export type SearchIndex = {
  entries: IndexEntry[];
  /** The chosen online subjects that are not on this device. */
  missingSubjectIds: SubjectOutline['id'][];
};

/** An outline keeps its identity until the student changes subjects or syllabus variants. */
const entriesByOutline = new WeakMap<SubjectOutline, IndexEntry[]>();

/** Yields to the event loop between documents, so that the student can type meanwhile. */
async function indexDocuments(
  documents: readonly SearchDocument[],
  checkpoint: Checkpoint,
): Promise<IndexEntry[]> {
  const entries: IndexEntry[] = [];
  for (const document of documents) {
    entries.push(createIndexEntry(document));
    await checkpoint(entries.length / documents.length);
  }
  return entries;
}

function loadWorkDocuments(): Promise<SearchDocument[]> {
  return Promise.all(
    WORK_OUTLINES.map(async (work) => createWorkDocument(work, await loadWorkContent(work.id))),
  );
}

/** Resolves to null for an online subject that is not downloaded. Never uses the network. */
function loadSubjectEntries(
  subject: SubjectOutline,
  checkpoint: Checkpoint,
): AppThunk<Promise<IndexEntry[] | null>> {
  return async (_dispatch, _getState, services) => {
    const cachedEntries = entriesByOutline.get(subject);
    if (cachedEntries) return cachedEntries;

    const content = subject.isBundled
      ? await loadSubjectContent(subject.id, services)
      : (await readStoredCopy(subject.id, services))?.content;
    if (!content) return null;

    const works = subject.id === 'romanian' ? await loadWorkDocuments() : [];
    const documents = [...works, ...createSubjectDocuments(subject, content)];
    const entries = await indexDocuments(documents, checkpoint);
    entriesByOutline.set(subject, entries);
    return entries;
  };
}

/** Indexes the chosen subjects and the student's own cards. */
export function loadSearchIndex(): AppThunk<Promise<SearchIndex>> {
  return async (dispatch, getState) => {
    const checkpoint = createCheckpoint({});
    const entryGroups: IndexEntry[][] = [];
    const missingSubjectIds: SearchIndex['missingSubjectIds'] = [];
    for (const subject of selectSyllabus(getState())) {
      const entries = await dispatch(loadSubjectEntries(subject, checkpoint));
      if (entries) entryGroups.push(entries);
      else missingSubjectIds.push(subject.id);
    }
    for (const pack of selectOwnPacks(getState())) {
      const cards = await dispatch(loadPackCards(pack));
      entryGroups.push(await indexDocuments(cards.map(createCardDocument), checkpoint));
    }
    return { entries: entryGroups.flat(), missingSubjectIds };
  };
}
