import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { GradeName } from '../domain/scheduler';
import type { Tone } from './theme';

export const GRADE_APPEARANCE: Record<GradeName, { icon: LucideIcon; tone: Tone }> = {
  dontKnow: { icon: X, tone: 'danger' },
  unsure: { icon: Minus, tone: 'warning' },
  knewIt: { icon: Check, tone: 'success' },
  perfect: { icon: CheckCheck, tone: 'info' },
};
