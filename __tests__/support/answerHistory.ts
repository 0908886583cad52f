import { gradeCard } from './services';

/** Sets the clock to `time`, a 'YYYY-MM-DD HH:mm' in Seoul. */
export function setSeoulTime(services, time) {
  services.clock.setTime(`${time.replace(' ', 'T')}:00+09:00`);
}

export function gradeCardAt(services, time, gradeName, cardId = 'piaget-flash') {
  setSeoulTime(services, time);
  return gradeCard(services, cardId, gradeName);
}

export async function recordReviews(services, time, { correctCount = 0, missCount = 0, cardId }) {
  const gradeNames = [...Array(correctCount).fill('knewIt'), ...Array(missCount).fill('dontKnow')];
  for (const gradeName of gradeNames) {
    await gradeCardAt(services, time, gradeName, cardId);
  }
}
