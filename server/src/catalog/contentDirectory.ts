import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { manifestSchema, SUBJECT_IDS, theorySchema } from './schemas.js';
import type { Manifest, Theory } from './schemas.js';

const MANIFEST_FILE_NAME = 'manifest.json';

/** The catalog as an app release contains it. */
export interface CatalogBundle {
  manifest: Manifest;
  theories: Theory[];
}

export class InvalidContentError extends Error {
  readonly problems: string[];

  constructor(problems: string[]) {
    super(`Invalid content directory, problem 1 of ${problems.length}: ${problems[0]}`);
    this.problems = problems;
  }
}

function getTheoryPath(subjectId: string, theoryId: string): string {
  return path.join(subjectId, `${theoryId}.json`);
}

function describeFileError(filePath: string, error: unknown): string[] {
  return error instanceof z.ZodError
    ? error.issues.map(issue => `${filePath}: ${issue.path.join('.')}: ${issue.message}`)
    : [`${filePath}: ${String(error)}`];
}

async function readJsonFile(filePath: string): Promise<unknown> {
  // TextDecoder drops the byte-order mark that Windows editors write.
  return JSON.parse(new TextDecoder().decode(await readFile(filePath)));
}

function findReferenceProblems(theories: Theory[]): string[] {
  const theoryIds = new Set(theories.map(theory => theory.id));
  const seenIds = new Set<string>();
  const problems: string[] = [];
  for (const theory of theories) {
    const filePath = getTheoryPath(theory.subjectId, theory.id);
    for (const item of [theory, ...theory.cards]) {
      const qualifiedId = `${item === theory ? 'theory' : 'card'} id "${item.id}"`;
      if (seenIds.has(qualifiedId)) {
        problems.push(`${filePath}: duplicate ${qualifiedId}`);
      }
      seenIds.add(qualifiedId);
      if (
        'compareTheoryId' in item &&
        (item.compareTheoryId === theory.id || !theoryIds.has(item.compareTheoryId))
      ) {
        problems.push(
          `${filePath}: compareTheoryId "${item.compareTheoryId}" is not another theory's id`,
        );
      }
    }
  }
  return problems;
}

/** Throws an InvalidContentError that lists every problem, each with its file and field. */
export async function readContentDirectory(directory: string): Promise<CatalogBundle> {
  const manifest = await readJsonFile(path.join(directory, MANIFEST_FILE_NAME))
    .then(json => manifestSchema.parse(json))
    .catch((error: unknown) => {
      throw new InvalidContentError(describeFileError(MANIFEST_FILE_NAME, error));
    });
  const filePaths = (await readdir(directory, { recursive: true }))
    .filter(filePath => filePath.endsWith('.json') && path.dirname(filePath) !== '.')
    .sort();

  const theories: Theory[] = [];
  const fileProblems: string[] = [];
  for (const filePath of filePaths) {
    try {
      const theory = theorySchema.parse(await readJsonFile(path.join(directory, filePath)));
      const expectedPath = getTheoryPath(theory.subjectId, theory.id);
      if (filePath !== expectedPath) {
        fileProblems.push(`${filePath}: subjectId and id require the path ${expectedPath}`);
      }
      theories.push(theory);
    } catch (error) {
      fileProblems.push(...describeFileError(filePath, error));
    }
  }

  const problems = fileProblems.length > 0 ? fileProblems : findReferenceProblems(theories);
  if (problems.length > 0) {
    throw new InvalidContentError(problems);
  }
  return { manifest, theories };
}

async function writeJsonFile(filePath: string, value: unknown): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, `${JSON.stringify(value, null, 2)}\n`);
}

export async function writeContentDirectory(
  directory: string,
  bundle: CatalogBundle,
): Promise<void> {
  for (const theory of bundle.theories) {
    for (const subjectId of SUBJECT_IDS) {
      const filePath = path.join(directory, getTheoryPath(subjectId, theory.id));
      if (subjectId === theory.subjectId) {
        // Parsing restores the schema's key order, which jsonb does not keep.
        await writeJsonFile(filePath, theorySchema.parse(theory));
      } else {
        // An editor may have moved the theory from this subject.
        await rm(filePath, { force: true });
      }
    }
  }
  await writeJsonFile(path.join(directory, MANIFEST_FILE_NAME), bundle.manifest);
}
