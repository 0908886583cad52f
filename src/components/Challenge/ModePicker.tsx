import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Shuffle from 'lucide-react-native/icons/shuffle';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ChallengeMode } from '../../domain/syncRecord';
import { useTranslation } from '../../hooks/useTranslation';
import { describeChallengeMode } from '../../i18n/challengeDescriptions';
import { layout } from '../../theme/layout';
import { useAppTheme } from '../../theme/theme';
import { ChoiceCard } from '../ChoiceCard';

const MODE_OPTIONS: { mode: ChallengeMode; icon: LucideIcon }[] = [
  { mode: 'mcq', icon: ListChecks },
  { mode: 'blank', icon: TextCursorInput },
  { mode: 'compare', icon: ArrowLeftRight },
  { mode: 'mixed', icon: Shuffle },
];

interface ModePickerProps {
  selectedMode: ChallengeMode;
  onChange: (mode: ChallengeMode) => void;
}

export function ModePicker({ selectedMode, onChange }: ModePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View role="radiogroup" aria-label={t('challenge.setup.mode')} style={layout.grid}>
      {MODE_OPTIONS.map(({ mode, icon: Icon }) => (
        <ChoiceCard
          key={mode}
          role="radio"
          label={describeChallengeMode(t, mode)}
          leading={<Icon size={22} color={colors.textPrimary} />}
          isSelected={mode === selectedMode}
          onPress={() => onChange(mode)}
        />
      ))}
    </View>
  );
}
