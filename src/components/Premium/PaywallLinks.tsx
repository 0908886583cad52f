import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { layout } from '../../theme/layout';
import { SIZES } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

export function PaywallLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const links = [
    { label: t('paywall.notNow'), onPress: navigation.goBack },
    { label: t('paywall.terms'), onPress: () => navigation.navigate('Terms') },
    { label: t('paywall.privacy'), onPress: () => navigation.navigate('Privacy') },
  ];
  return (
    <View style={styles.row}>
      {links.map(({ label, onPress }) => (
        <Touchable key={label} role="link" onPress={onPress} style={[layout.center, styles.link]}>
          <AppText variant="footnote" style={styles.label}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { minHeight: SIZES.touchTarget, paddingHorizontal: 16 },
  label: { textDecorationLine: 'underline' },
});
