import path from 'node:path';

import type { z } from 'zod';

import { type Exercise, exerciseSchema } from '@/domain/exercises/exerciseSchema';
import { workHeaderSchema } from '@/domain/works/workSchema';

import type { Failure } from '../failures';
import { listDirectory, readTextFile, readYamlFile, readYamlList } from '../source/sourceFiles';
import type { ListFile } from '../source/sourceTypes';

type TextFile = { filePath: string; body: string };

export type WorkSource = {
  filePath: string;
  header: z.infer<typeof workHeaderSchema>;
  studyText: TextFile;
  essayPlan: TextFile;
  commentaryScript: TextFile;
  exercises: ListFile<Exercise>;
};

function readWork(directory: string, failures: Failure[]): WorkSource | undefined {
  function readText(fileName: string): TextFile {
    const textPath = path.join(directory, fileName);
    return { filePath: textPath, body: readTextFile(textPath, failures)?.trim() ?? '' };
  }

  const filePath = path.join(directory, 'work.yaml');
  const header = readYamlFile(filePath, workHeaderSchema, failures);
  const files = {
    studyText: readText('study.md'),
    essayPlan: readText('essay-plan.md'),
    commentaryScript: readText('commentary.txt'),
    exercises: readYamlList(path.join(directory, 'exercises.yaml'), exerciseSchema, failures),
  };
  return header && { filePath, header, ...files };
}

export function readWorks(failures: Failure[]): WorkSource[] {
  return listDirectory('content/works').flatMap((directory) => readWork(directory, failures) ?? []);
}
