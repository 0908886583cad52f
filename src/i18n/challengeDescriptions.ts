import type { TFunction } from 'i18next';
import type { ChallengeDifficulty } from '../domain/challenge';
import type { ChallengeMode, ChallengeSetup } from '../domain/syncRecord';

export function describeChallengeMode(t: TFunction, mode: ChallengeMode): string {
  return mode === 'mixed' ? t('challenge.mixedMode') : t(`common.cardTypes.${mode}`);
}

/** For example, "Mixed · Standard · 3 subjects". */
export function describeChallengeSetup(t: TFunction, setup: ChallengeSetup): string {
  return [
    describeChallengeMode(t, setup.mode),
    t(`challenge.difficulties.${setup.difficulty as ChallengeDifficulty}`),
    t('challenge.result.subjectCount', { count: setup.subjectIds.length }),
  ].join(' · ');
}
