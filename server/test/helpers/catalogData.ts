import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { importBundle } from '../../src/catalog/importBundle.js';

const englishText = { explanation: 'Support fades over time.', hints: ['Temporary', 'Building'] };
const koreanText = { explanation: '도움은 점차 줄어든다.', hints: ['일시적', '건축'] };

export function buildCard(id: string, prompt = `Prompt of ${id}`) {
  return {
    id,
    type: 'flash',
    difficulty: 1,
    translations: {
      en: { prompt, answer: 'Scaffolding', ...englishText },
      ko: { prompt: '일시적인 도움은?', answer: '비계 설정', ...koreanText },
    },
  };
}

/** One card of each type, with the ids `<theoryId>-<type>-1`. */
export function buildCardsOfEachType(theoryId: string, compareTheoryId: string) {
  const buildEnglishCard = (type, properties, text) => ({
    id: `${theoryId}-${type}-1`,
    type,
    difficulty: 2,
    ...properties,
    translations: { en: { ...englishText, ...text } },
  });
  return [
    buildCard(`${theoryId}-flash-1`),
    buildEnglishCard(
      'mcq',
      { correctIndex: 1 },
      {
        prompt: 'Which one fades?',
        answer: 'Support',
        options: ['Schema', 'Support', 'Stage', 'Drive'],
      },
    ),
    buildEnglishCard(
      'blank',
      {},
      {
        prompt: 'Teach within the ____.',
        answer: 'ZPD',
        blankAnswers: ['ZPD', 'proximal zone', 'zone'],
      },
    ),
    buildEnglishCard(
      'compare',
      { compareTheoryId, correctIndex: 1 },
      { prompt: 'Development comes first.', answer: `Title of ${compareTheoryId}` },
    ),
  ];
}

/** Has one flash card, `<id>-flash-1`, unless `overrides.cards` is given. */
export function buildTheory(id: string, overrides = {}) {
  const buildText = (title, term) => ({
    title,
    summary: 'Summary.',
    keyPoints: [1, 2, 3].map(number => ({ term: `${term} ${number}`, detail: `Detail ${number}` })),
    classroomApplication: 'Application.',
  });
  return {
    id,
    subjectId: 'psychology',
    sortIndex: 10,
    priority: 1,
    difficulty: 2,
    version: 1,
    translations: { en: buildText(`Title of ${id}`, 'Term'), ko: buildText(`${id} 이론`, '용어') },
    cards: [buildCard(`${id}-flash-1`)],
    ...overrides,
  };
}

/** Publishes `theories` as the import of a content directory does. */
export function importTheories(server, theories, manifest = { version: 1 }) {
  return importBundle(server.database, { manifest, theories }, server.clock.getNow());
}

export async function downloadCatalog(server, sinceVersion: number) {
  return (await server.api.get('/catalog').query({ sinceVersion }).expect(200)).body;
}

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'chalkdeck-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}
