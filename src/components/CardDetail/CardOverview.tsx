import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CardDetail } from '../../services/cardDetail';
import { layout } from '../../theme/layout';
import { useAppTheme } from '../../theme/theme';
import { SIZES } from '../../theme/tokens';
import { AppText } from '../AppText';
import { CardNote } from '../CardActions/CardNote';
import { SubjectBadge } from '../SubjectBadge';
import { SurfaceCard } from '../SurfaceCard';
import { Touchable } from '../Touchable';

export function CardOverview({ detail }: { detail: CardDetail }): ReactElement {
  const { card, theory, annotations } = detail;
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  return (
    <SurfaceCard style={styles.card}>
      <View style={[layout.row, styles.header]}>
        <SubjectBadge subjectId={card.subjectId} />
        {theory && (
          <Touchable
            role="link"
            onPress={() =>
              navigation.navigate('Theory', { theoryId: theory.id, source: 'library' })
            }
            style={styles.theoryLink}
          >
            <AppText
              variant="footnote"
              color="textMuted"
              align="right"
              numberOfLines={2}
              style={layout.fill}
            >
              {theory.title}
            </AppText>
            <ChevronRight size={16} color={colors.borderStrong} />
          </Touchable>
        )}
      </View>
      <AppText role="heading" variant="heading">
        {card.prompt}
      </AppText>
      <AppText variant="label" weight="medium">
        {card.answer}
      </AppText>
      {card.explanation !== '' && (
        <AppText variant="bodySmall" color="textMuted">
          {card.explanation}
        </AppText>
      )}
      {annotations.note !== null && <CardNote note={annotations.note} />}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingTop: 8 },
  header: { minHeight: SIZES.touchTarget, marginBottom: -4 },
  theoryLink: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: SIZES.touchTarget,
  },
});
