import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout } from '../../theme/layout';
import { AppText } from '../AppText';
import { Divider } from '../Divider';
import { SelectionMark } from '../SelectionMark';
import {
  OptionButton,
  OptionResultIcon,
  useShuffledOptions,
  type OptionListProps,
} from './OptionButton';

const MAX_KEY_TERM_COUNT = 3;
// In a narrower window a column cannot hold a word such as "Reconstructionism".
const MIN_SIDE_BY_SIDE_WIDTH = 360;

interface ComparisonOptionsProps extends OptionListProps {
  /** By option index. They appear only after the response, because they often reveal the answer. */
  optionKeyTerms: string[][];
}

/** The two theories of a `compare` card. Give each showing of a card its own `key`. */
export function ComparisonOptions({
  optionKeyTerms,
  ...listProps
}: ComparisonOptionsProps): ReactElement {
  const options = useShuffledOptions(listProps);
  const { width, fontScale } = useWindowDimensions();
  const isSideBySide = width / fontScale >= MIN_SIDE_BY_SIDE_WIDTH;
  return (
    <View style={layout.grid}>
      {options.map(option => (
        <OptionButton
          key={option.optionIndex}
          option={option}
          style={[styles.option, isSideBySide ? layout.gridCell : styles.fullWidth]}
        >
          <View style={isSideBySide ? styles.columnHeader : layout.row}>
            {option.result ? (
              <OptionResultIcon result={option.result} size={22} />
            ) : (
              <SelectionMark isSelected={false} />
            )}
            <AppText variant="label" weight="bold" style={layout.shrink}>
              {option.text}
            </AppText>
          </View>
          {listProps.response && (
            <>
              <Divider />
              {optionKeyTerms[option.optionIndex]
                .slice(0, MAX_KEY_TERM_COUNT)
                .map((term, index) => (
                  <AppText key={index} variant="bodySmall">
                    {term}
                  </AppText>
                ))}
            </>
          )}
        </OptionButton>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  option: { gap: 8, paddingHorizontal: 12, paddingVertical: 14 },
  columnHeader: { gap: 8, minHeight: 70 },
  fullWidth: { width: '100%' },
});
