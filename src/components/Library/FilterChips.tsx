import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CARD_FILTERS, type CardFilter } from '../../domain/library';
import { useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme/tokens';
import { ChoiceChip } from '../ChoiceChip';

interface FilterChipsProps {
  selectedFilter: CardFilter;
  onChange: (filter: CardFilter) => void;
}

export const FilterChips = memo(function FilterChipsView({
  selectedFilter,
  onChange,
}: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('library.filterCards')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {CARD_FILTERS.map(filter => (
        <ChoiceChip
          key={filter}
          role="radio"
          label={t(`library.filters.${filter}`)}
          isSelected={filter === selectedFilter}
          onPress={() => onChange(filter)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -SPACING.screenPadding },
  content: { gap: 6, paddingHorizontal: SPACING.screenPadding },
});
