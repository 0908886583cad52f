import type { ReactElement } from 'react';
import { SAMPLE_LEARNERS } from '../../sampleLearners/learners';
import type { ControlSection, ControlsProps } from '../section';

function LearnerControls({ preview, reloadApp }: ControlsProps): ReactElement {
  return (
    <>
      <p>Replaces this device’s data.</p>
      {Object.values(SAMPLE_LEARNERS).map(learner => (
        <button
          key={learner.label}
          onClick={() => preview.loadSampleLearner(learner).then(reloadApp)}
        >
          {learner.label}
        </button>
      ))}
    </>
  );
}

export const section: ControlSection = { title: 'Sample learners', Controls: LearnerControls };
