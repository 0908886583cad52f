import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WeakCardGroup } from '../../domain/weakCards';
import { useTranslation } from '../../hooks/useTranslation';
import { layout } from '../../theme/layout';
import { SUBJECT_ICONS } from '../../theme/subjectIcons';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';

interface WeakSubjectHeaderProps {
  group: WeakCardGroup;
  onStartQuiz: () => void;
}

export function WeakSubjectHeader({ group, onStartQuiz }: WeakSubjectHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { subjectId, cards } = group;
  const subject = t(`common.subjects.${subjectId}`);
  return (
    <View style={[layout.row, styles.header]}>
      <IconTile icon={SUBJECT_ICONS[subjectId]} tone={subjectId} size={32} />
      <View style={[layout.fill, layout.spreadRow, styles.text]}>
        <AppText role="heading" variant="heading">
          {subject}
        </AppText>
        <AppText variant="footnote" color="textMuted">
          {t('common.cardCount', { count: cards.length })}
        </AppText>
      </View>
      <IconButton
        variant="muted"
        icon={Play}
        label={t('weakCards.quizSubject', { subject })}
        onPress={onStartQuiz}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingVertical: 8 },
  text: { rowGap: 0 },
});
