import { useState, type ReactElement } from 'react';
import type { BillingOutcome } from '../../standIns/billing';
import type { ControlSection, ControlsProps } from '../section';

const OUTCOME_LABELS = [
  ['success', 'Success'],
  ['cancelled', 'Cancelled'],
  ['failed', 'Failed'],
  ['expired', 'Expired'],
  ['activationCode', 'Activation code (release)'],
] as const;

function BillingControls({ preview }: ControlsProps): ReactElement {
  const { billingScript, lifecycle } = preview;
  const [issueResult, setIssueResult] = useState<string | null>(null);
  const selectOutcome = (outcome: BillingOutcome): void => {
    billingScript.outcome = outcome;
    // The app then refreshes its entitlement.
    lifecycle.reenterForeground();
  };
  const issueCode = (): Promise<void> =>
    billingScript.issueCode('yearly').then(setIssueResult, error => setIssueResult(error.message));
  return (
    <>
      <p>The outcome of a purchase. Expired also ends an active Premium while it is selected.</p>
      {OUTCOME_LABELS.map(([outcome, label]) => (
        <button
          key={outcome}
          aria-pressed={outcome === billingScript.outcome}
          onClick={() => selectOutcome(outcome)}
        >
          {label}
        </button>
      ))}
      <button onClick={issueCode}>Issue a yearly code</button>
      {issueResult && (
        <p>
          <mark>{issueResult}</mark>
        </p>
      )}
    </>
  );
}

export const section: ControlSection = { title: 'Billing', Controls: BillingControls };
