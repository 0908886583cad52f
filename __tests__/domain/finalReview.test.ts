import { simulateExamPreparation } from '../../dev/sampleLearners/simulateExamPreparation';

describe('200 days at 85% recall', () => {
  it('show every studied card in the last 14 days with the final review', () => {
    expect(simulateExamPreparation(1, true).recentlySeenShare).toBe(1);
  });

  it('show fewer than half of them with SM-2 alone', () => {
    expect(simulateExamPreparation(1, false).recentlySeenShare).toBeLessThan(0.5);
  });
});
