import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { exitWithUsage, parseOutputArguments } from './commandArguments';
import { reportFailures } from './failures';
import { renderContactSheet } from './figures/renderContactSheet';

const USAGE = 'Usage: npm run content:figures -- <directory>... --out <directory>';
const FIGURES_PER_SHEET = 4;

function listFigureFiles(directory: string): string[] {
  if (!existsSync(directory)) exitWithUsage(`${directory} does not exist\n${USAGE}`);
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith('.svg'))
    .sort()
    .map((relativePath) => path.join(directory, relativePath));
}

function writeContactSheet(filePaths: string[], sheetPath: string): void {
  const svgs = filePaths.map((filePath) => readFileSync(filePath, 'utf8'));
  try {
    writeFileSync(sheetPath, renderContactSheet(svgs));
    console.log(`${sheetPath}: ${filePaths.map((filePath) => path.basename(filePath)).join(', ')}`);
  } catch (error) {
    reportFailures([{ filePath: filePaths.join(', '), message: String(error) }]);
  }
}

const { inputs, outputDirectory } = parseOutputArguments(USAGE);
const figureFiles = inputs.flatMap(listFigureFiles);
mkdirSync(outputDirectory, { recursive: true });
for (let startIndex = 0; startIndex < figureFiles.length; startIndex += FIGURES_PER_SHEET) {
  const sheetNumber = startIndex / FIGURES_PER_SHEET + 1;
  const sheetPath = path.join(outputDirectory, `figures-${sheetNumber}.png`);
  writeContactSheet(figureFiles.slice(startIndex, startIndex + FIGURES_PER_SHEET), sheetPath);
}
console.log(`Figures: ${figureFiles.length}`);
