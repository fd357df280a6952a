import type { WorkContent, WorkOutline } from '@/domain/works/workSchema';
import { WORK_LOADERS, WORK_OUTLINES } from '@/generated/works';

export function findWork(workId: string): WorkOutline | undefined {
  return WORK_OUTLINES.find(({ id }) => id === workId);
}

export async function loadWorkContent(workId: string): Promise<WorkContent> {
  const loadContent = WORK_LOADERS[workId];
  if (!loadContent) throw new RangeError(`workId must name a bundled work, received ${workId}`);
  return loadContent();
}
