import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type {
  ReportCardRow,
  ReportContent,
  ReportSubjectRow,
} from '../../services/report/reportContent';
import { layout } from '../../theme/layout';
import { AppThemeContext, LIGHT_THEME } from '../../theme/theme';
import { AppText } from '../AppText';
import { Artwork } from '../Artwork';
import { LabeledBarChart } from '../Charts/LabeledBarChart';
import { Divider } from '../Divider';
import { ExampleBadge } from '../LockedPreview';
import { MetricRow } from '../MetricRow';
import { ProgressBar } from '../ProgressBar';

function PageSection({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="label">
        {title}
      </AppText>
      {children}
    </View>
  );
}

function Caption({ children }: PropsWithChildren): ReactElement {
  return (
    <AppText variant="labelSmall" weight="medium" color="textMuted" numberOfLines={2}>
      {children}
    </AppText>
  );
}

function SubjectRow({ subjectId, name, accuracy, accuracyLabel }: ReportSubjectRow): ReactElement {
  return (
    <View accessible style={layout.row}>
      <AppText variant="footnote" style={styles.subjectName}>
        {name}
      </AppText>
      <View style={layout.fill}>
        <ProgressBar ratio={accuracy} tone={subjectId} />
      </View>
      <AppText variant="footnote" weight="bold" align="right" style={styles.percent}>
        {accuracyLabel}
      </AppText>
    </View>
  );
}

function MissedCardRow({ prompt, answer, missCountLabel }: ReportCardRow): ReactElement {
  return (
    <View accessible style={[layout.row, styles.cardRow]}>
      <View style={layout.fill}>
        <AppText variant="footnote" numberOfLines={3}>
          {prompt}
        </AppText>
        <Caption>{answer}</Caption>
      </View>
      <AppText variant="labelSmall" color="danger" maxFontSizeMultiplier={1.3}>
        {missCountLabel}
      </AppText>
    </View>
  );
}

interface ReportPreviewProps {
  content: ReportContent;
  isExample?: boolean;
}

/** The report at a phone's width. It is light in both themes, like the printed page. */
export function ReportPreview({ content, isExample = false }: ReportPreviewProps): ReactElement {
  const { days, subjects, missedCards } = content;
  return (
    <AppThemeContext value={LIGHT_THEME}>
      <View style={styles.page}>
        <View style={[layout.row, styles.header]}>
          <Artwork name="logo" width={30} height={30} />
          <View style={[layout.spreadRow, layout.fill]}>
            <AppText role="heading" variant="heading" style={layout.shrink}>
              {content.title}
            </AppText>
            {isExample ? <ExampleBadge /> : <Caption>{content.dateRange}</Caption>}
          </View>
        </View>
        <MetricRow metrics={content.metrics} />
        <PageSection title={days.title}>
          <LabeledBarChart values={days.rows} />
        </PageSection>
        {subjects.rows.length > 0 && (
          <PageSection title={subjects.title}>
            {subjects.rows.map(row => (
              <SubjectRow key={row.subjectId} {...row} />
            ))}
          </PageSection>
        )}
        {missedCards.rows.length > 0 && (
          <PageSection title={missedCards.title}>
            {missedCards.rows.map(row => (
              <MissedCardRow key={row.id} {...row} />
            ))}
          </PageSection>
        )}
        <Divider />
        <View style={layout.spreadRow}>
          <Caption>{content.footer}</Caption>
          <Caption>{content.studyTime}</Caption>
        </View>
      </View>
    </AppThemeContext>
  );
}

const styles = StyleSheet.create({
  page: {
    ...LIGHT_THEME.elevation.floating,
    gap: 16,
    padding: 20,
    borderRadius: 4,
    backgroundColor: LIGHT_THEME.colors.surface,
  },
  header: { paddingBottom: 14, borderBottomWidth: 3, borderColor: LIGHT_THEME.colors.accent },
  section: { gap: 8 },
  cardRow: { paddingTop: 8, borderTopWidth: 1, borderColor: LIGHT_THEME.colors.border },
  subjectName: { width: 112 },
  percent: { minWidth: 38 },
});
