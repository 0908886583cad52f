import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { SUBJECT_IDS } from '../src/domain/catalog';

const theories = SUBJECT_IDS.flatMap(subjectId => {
  const subjectDirectory = join('content', subjectId);
  return readdirSync(subjectDirectory)
    .filter(fileName => fileName.endsWith('.json'))
    .map(fileName => JSON.parse(readFileSync(join(subjectDirectory, fileName), 'utf8')));
});

writeFileSync('src/assets/catalog/seed.json', JSON.stringify(theories));
