import { xor } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyPoint } from '../../domain/catalog';
import { AppText } from '../AppText';
import { ListCard } from '../ListCard';
import { SelectionMark } from '../SelectionMark';
import { Touchable } from '../Touchable';

interface RecallChecklistProps {
  keyPoints: KeyPoint[];
  checkedIndexes: number[];
  onChange: (checkedIndexes: number[]) => void;
}

export function RecallChecklist({
  keyPoints,
  checkedIndexes,
  onChange,
}: RecallChecklistProps): ReactElement {
  return (
    <ListCard>
      {keyPoints.map(({ term, detail }, index) => (
        <Touchable
          key={index}
          role="checkbox"
          aria-checked={checkedIndexes.includes(index)}
          onPress={() => onChange(xor(checkedIndexes, [index]))}
          style={styles.row}
        >
          <SelectionMark isSelected={checkedIndexes.includes(index)} />
          <View style={styles.text}>
            <AppText variant="label">{term}</AppText>
            <AppText variant="bodySmall" color="textMuted">
              {detail}
            </AppText>
          </View>
        </Touchable>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingVertical: 14 },
  text: { flex: 1, gap: 2, paddingTop: 1 },
});
