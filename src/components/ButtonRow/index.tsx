import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { Button, type ButtonProps } from '../Button';

interface ButtonRowProps {
  secondary: ButtonProps | null;
  primary: ButtonProps;
}

/** The primary button takes the free width. The two stack when they do not fit on one line. */
export function ButtonRow({ secondary, primary }: ButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {secondary && (
        <Button variant="outline" style={[layout.grow, layout.shrink]} {...secondary} />
      )}
      <Button style={styles.primary} {...primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  primary: { flexGrow: 20, flexShrink: 1 },
});
