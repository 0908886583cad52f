import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { AppBar, ScreenContainer, ScreenScroll } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SurfaceCard } from '../../components/SurfaceCard';
import { useTranslation } from '../../hooks/useTranslation';

function DocumentScreen({ name }: { name: 'privacy' | 'terms' | 'content' }): ReactElement {
  const { t } = useTranslation();
  const sections: Record<string, { title: string; body: string }> = t(`about.${name}.sections`, {
    returnObjects: true,
  });
  return (
    <ScreenContainer header={<AppBar title={t(`about.${name}.title`)} />}>
      <ScreenScroll>
        {Object.entries(sections).map(([key, { title, body }]) => (
          <SurfaceCard key={key}>
            <SectionHeader isInsideCard title={title} />
            <AppText color="textMuted">{body}</AppText>
          </SurfaceCard>
        ))}
      </ScreenScroll>
    </ScreenContainer>
  );
}

export function PrivacyScreen(): ReactElement {
  return <DocumentScreen name="privacy" />;
}

export function TermsScreen(): ReactElement {
  return <DocumentScreen name="terms" />;
}

export function ContentProvenanceScreen(): ReactElement {
  return <DocumentScreen name="content" />;
}
