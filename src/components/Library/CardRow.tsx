import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CardType } from '../../domain/catalog';
import type { LibraryCard } from '../../domain/library';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { layout } from '../../theme/layout';
import { useAppTheme } from '../../theme/theme';
import { SIZES } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';

const CARD_TYPE_ICONS: Record<CardType, LucideIcon> = {
  flash: Layers,
  mcq: ListChecks,
  blank: TextCursorInput,
  compare: ArrowLeftRight,
};

const STATUS_TONES = {
  due: 'accent',
  weak: 'danger',
  mastered: 'success',
  suspended: 'warning',
} as const;

function CardStatus({ card: { status, dueAt } }: { card: LibraryCard }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return status === 'new' || status === 'scheduled' ? (
    <AppText variant="footnote" color="textMuted">
      {dueAt === null ? t('library.filters.new') : formatDate(dueAt, 'monthDay')}
    </AppText>
  ) : (
    <Badge label={t(`library.filters.${status}`)} tone={STATUS_TONES[status]} />
  );
}

interface CardRowProps {
  card: LibraryCard;
  subtitle?: string | null;
}

export function CardRow({ card, subtitle }: CardRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const TypeIcon = CARD_TYPE_ICONS[card.type];
  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate('CardDetail', { cardId: card.id })}
        style={[layout.row, styles.summary]}
      >
        <TypeIcon size={16} color={colors.textMuted} />
        <View style={styles.text}>
          <AppText variant="bodySmall" weight="medium" numberOfLines={2}>
            {card.prompt}
          </AppText>
          {subtitle ? (
            <AppText variant="footnote" weight="regular" color="textMuted" numberOfLines={2}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {card.isBookmarked && (
          <View collapsable={false} role="img" aria-label={t('library.filters.bookmarked')}>
            <Bookmark size={14} color={colors.textMuted} fill={colors.textMuted} />
          </View>
        )}
        <CardStatus card={card} />
      </Touchable>
      {card.theoryId === null && (
        <View style={styles.editButton}>
          <IconButton
            variant="plain"
            color="textMuted"
            icon={Pencil}
            label={t('ownCards.editCard')}
            onPress={() => navigation.navigate('OwnCardEditor', { cardId: card.id })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, minHeight: SIZES.touchTarget, paddingVertical: 10 },
  text: { flex: 1, gap: 2 },
  editButton: { marginRight: -10 },
});
