import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme/layout';
import { createStyleHook } from '../../theme/theme';
import { RADII, SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import {
  OptionButton,
  OptionResultIcon,
  useShuffledOptions,
  type OptionListProps,
} from './OptionButton';

/** The order is shuffled on mount, so give each showing of a card its own `key`. */
export function AnswerOptions({
  isDense = false,
  ...listProps
}: OptionListProps & { isDense?: boolean }): ReactElement {
  const styles = useStyles();
  const options = useShuffledOptions(listProps);
  return (
    <View style={isDense ? styles.denseList : styles.list}>
      {options.map((option, displayIndex) => (
        <OptionButton
          key={option.optionIndex}
          option={option}
          style={[layout.row, isDense ? styles.denseOption : styles.option]}
        >
          {option.result ? (
            <OptionResultIcon result={option.result} size={32} />
          ) : (
            <View aria-hidden style={[layout.center, styles.number]}>
              <AppText variant="label" maxFontSizeMultiplier={1.3}>
                {displayIndex + 1}
              </AppText>
            </View>
          )}
          <AppText
            variant={isDense ? 'bodySmall' : 'bodyLarge'}
            weight="semiBold"
            style={layout.fill}
          >
            {option.text}
          </AppText>
        </OptionButton>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  list: { gap: SPACING.gridGap },
  denseList: { gap: 6 },
  option: { gap: 12, minHeight: 60, paddingHorizontal: 14, paddingVertical: 8 },
  denseOption: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 8,
    paddingVertical: 5,
    borderRadius: RADII.button,
  },
  number: { width: 32, height: 32, borderRadius: 10, backgroundColor: colors.surfaceMuted },
}));
