import type { LocalDate } from './calendar';
import type { CardType, SubjectId } from './catalog';
import type { Profile } from './profile';

export type ChallengeMode = Exclude<CardType, 'flash'> | 'mixed';

export interface ChallengeSetup {
  subjectIds: SubjectId[];
  difficulty: number;
  mode: ChallengeMode;
}

export interface ChallengeRun extends ChallengeSetup {
  startedAt: string;
  localDate: LocalDate;
  answeredCount: number;
  correctCount: number;
}

export interface OwnCard {
  subjectId: SubjectId;
  front: string;
  back: string;
}

export interface RecallResult {
  recalledCount: number;
  keyPointCount: number;
  recalledOn: LocalDate;
}

/** The value type of each record kind. */
export interface RecordValues {
  /** Keyed by profile field. */
  profile: Profile[keyof Profile];
  /** Keyed by run id. */
  challengeRun: ChallengeRun;
  /** Keyed by theory id. */
  theoryRead: { readOn: LocalDate };
  /** Keyed by theory id. */
  recallResult: RecallResult;
  /** This kind and the following ones are keyed by card id. */
  note: string;
  bookmark: true;
  suspension: true;
  ownCard: OwnCard;
}

export type RecordKind = keyof RecordValues;

/** A null `value` is a tombstone. */
export type RecordChange = {
  [Kind in RecordKind]: { kind: Kind; key: string; value: RecordValues[Kind] | null };
}[RecordKind];

/** A small value that syncs between devices. The version with the later `updatedAt` wins. */
export type SyncRecord = RecordChange & { updatedAt: string };
