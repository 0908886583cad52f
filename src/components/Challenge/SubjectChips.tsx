import { xor } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SUBJECT_IDS, type SubjectId } from '../../domain/catalog';
import { useTranslation } from '../../hooks/useTranslation';
import { layout } from '../../theme/layout';
import { SIZES } from '../../theme/tokens';
import { AppText } from '../AppText';
import { ChoiceChip } from '../ChoiceChip';
import { Touchable } from '../Touchable';

interface SubjectChipsProps {
  selectedIds: SubjectId[];
  onChange: (selectedIds: SubjectId[]) => void;
}

export function SubjectChips({ selectedIds, onChange }: SubjectChipsProps): ReactElement {
  const { t } = useTranslation();
  const areAllSelected = selectedIds.length === SUBJECT_IDS.length;
  return (
    <>
      <View style={[layout.spreadRow, styles.header]}>
        <AppText role="heading" variant="heading">
          {t('challenge.setup.subjects')}
        </AppText>
        <AppText variant="footnote" color="textMuted" style={layout.grow}>
          {t('challenge.setup.selectedSubjects', {
            selectedCount: selectedIds.length,
            total: SUBJECT_IDS.length,
          })}
        </AppText>
        <Touchable
          onPress={() => onChange(areAllSelected ? [] : [...SUBJECT_IDS])}
          style={styles.toggleAll}
        >
          <AppText variant="bodySmall" weight="semiBold" style={styles.underlined}>
            {t(areAllSelected ? 'challenge.setup.clearAll' : 'challenge.setup.selectAll')}
          </AppText>
        </Touchable>
      </View>
      <View style={styles.chips}>
        {SUBJECT_IDS.map(subjectId => (
          <ChoiceChip
            key={subjectId}
            role="checkbox"
            tone={subjectId}
            label={t(`common.subjects.${subjectId}`)}
            isSelected={selectedIds.includes(subjectId)}
            onPress={() => onChange(xor(selectedIds, [subjectId]))}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: -8 },
  // The negative margin fits three English chips in a row at a width of 390.
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4, rowGap: 8, marginHorizontal: -6 },
  toggleAll: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
});
