function createCard(theoryId, type, fields = {}, textFields = {}) {
  const createText = language => ({
    prompt: `${theoryId} ${type} prompt ${language}`,
    answer: `${theoryId} ${type} answer ${language}`,
    explanation: `${theoryId} ${type} explanation ${language}`,
    hints: ['first hint', 'second hint', 'third hint'],
    ...textFields,
  });
  return {
    id: `${theoryId}-${type}`,
    type,
    difficulty: 1,
    ...fields,
    translations: { en: createText('en'), ko: createText('ko') },
  };
}

/** Creates a theory with the cards `<id>-flash`, `<id>-mcq`, `<id>-blank` and `<id>-compare`. */
export function createTheory(id, subjectId, compareTheoryId, overrides = {}) {
  const createText = language => ({
    title: `${id} title ${language}`,
    summary: `${id} summary ${language}`,
    keyPoints: ['alpha', 'beta', 'gamma'].map(term => ({ term, detail: `${term} detail` })),
    classroomApplication: `${id} application ${language}`,
  });
  return {
    id,
    subjectId,
    sortIndex: 10,
    priority: 1,
    difficulty: 1,
    translations: { en: createText('en'), ko: createText('ko') },
    cards: [
      createCard(id, 'flash'),
      createCard(
        id,
        'mcq',
        { correctIndex: 2 },
        { options: ['North', 'East', 'South', 'West'], answer: 'South' },
      ),
      createCard(
        id,
        'blank',
        {},
        { prompt: `${id} ____ prompt`, answer: '비계', blankAnswers: ['비계', 'scaffolding'] },
      ),
      createCard(id, 'compare', { correctIndex: 1, compareTheoryId }),
    ],
    ...overrides,
  };
}

export const TEST_THEORIES = [
  createTheory('piaget', 'psychology', 'vygotsky'),
  createTheory('vygotsky', 'psychology', 'piaget', { sortIndex: 20 }),
  createTheory('tyler', 'curriculum', 'piaget'),
];

export function createCatalogSeed(theories = TEST_THEORIES, version = 1) {
  return { version, loadTheories: async () => theories };
}
