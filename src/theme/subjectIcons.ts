import type { LucideIcon } from 'lucide-react-native';
import Brain from 'lucide-react-native/icons/brain';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Compass from 'lucide-react-native/icons/compass';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Landmark from 'lucide-react-native/icons/landmark';
import Network from 'lucide-react-native/icons/network';
import Presentation from 'lucide-react-native/icons/presentation';
import Route from 'lucide-react-native/icons/route';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { SubjectId } from '../domain/catalog';

export const SUBJECT_ICONS: Record<SubjectId, LucideIcon> = {
  psychology: Brain,
  curriculum: Route,
  evaluation: ClipboardCheck,
  administration: Landmark,
  sociology: Network,
  philosophy: Compass,
  history: ScrollText,
  methods: Presentation,
  research: FlaskConical,
  counseling: HeartHandshake,
};
