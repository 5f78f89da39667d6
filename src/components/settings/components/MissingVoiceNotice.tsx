import { useHealth } from '../../../hooks/useHealth';
import { ProblemCard } from '../../health';

export function MissingVoiceNotice() {
  const voiceProblem = useHealth().health?.problems.find(
    (problem) => problem === 'voiceMissing' || problem === 'speechUnavailable'
  );
  return voiceProblem ? <ProblemCard problem={voiceProblem} /> : null;
}
