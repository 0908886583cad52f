import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { ScreenContainer, ScreenScroll } from '../Screen';

interface StepLayoutProps {
  header: ReactNode;
  title: string;
  description: ReactNode;
  footer: ReactNode;
}

/** One step of onboarding or sign-in. */
export function StepLayout({
  header,
  title,
  description,
  footer,
  children,
}: PropsWithChildren<StepLayoutProps>): ReactElement {
  return (
    <ScreenContainer header={header} footer={footer}>
      <ScreenScroll>
        <View style={styles.introduction}>
          <AppText role="heading" variant="titleLarge">
            {title}
          </AppText>
          <AppText color="textMuted">{description}</AppText>
        </View>
        {children}
      </ScreenScroll>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 8, marginTop: 10, marginBottom: 8 },
});
