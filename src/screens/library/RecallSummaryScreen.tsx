import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { CompletedRecall } from '../../components/Recall/RecallExercise';
import { RecallSummary } from '../../components/Recall/RecallSummary';

/** The results of a recall run that was closed before its last theory. */
export function RecallSummaryScreen({
  route,
}: StaticScreenProps<{ recalls: CompletedRecall[] }>): ReactElement {
  return <RecallSummary recalls={route.params.recalls} />;
}
