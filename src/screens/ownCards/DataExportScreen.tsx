import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Share from 'lucide-react-native/icons/share';
import SquarePen from 'lucide-react-native/icons/square-pen';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { PlaceholderList } from '../../components/LoadingPlaceholder';
import { QueryView } from '../../components/QueryView';
import { AppBar, ScreenContainer, ScreenScroll } from '../../components/Screen';
import { useExportCounts } from '../../hooks/queries/useExportCounts';
import { useLocalMutation } from '../../hooks/queries/useLocalMutation';
import { useLanguage } from '../../hooks/useLanguage';
import { useTranslation } from '../../hooks/useTranslation';
import { shareExport, type ExportKind } from '../../services/dataExport';
import { useAppTheme } from '../../theme/theme';

const APPEARANCE = {
  cards: { icon: SquarePen, tone: 'accentSubtle' },
  notes: { icon: StickyNote, tone: 'success' },
  history: { icon: CalendarCheck, tone: 'info' },
} as const;

function ExportRow({ kind, rowCount }: { kind: ExportKind; rowCount: number }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const color = useAppTheme().colors.textPrimary;
  const { mutate, isPending } = useLocalMutation(shareExport);
  const rowProps = { ...APPEARANCE[kind], title: t(`ownCards.export.${kind}.title`) };
  if (rowCount === 0) {
    return <ListRow {...rowProps} subtitle={t('ownCards.export.empty')} />;
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={t(`ownCards.export.${kind}.count`, { count: rowCount })}
      value="CSV"
      trailing={isPending ? <ActivityIndicator color={color} /> : <Share size={20} color={color} />}
      onPress={() => !isPending && mutate({ kind, language })}
    />
  );
}

export function DataExportScreen(): ReactElement {
  const { t } = useTranslation();
  const countsQuery = useExportCounts();
  return (
    <ScreenContainer header={<AppBar title={t('ownCards.export.title')} />}>
      <ScreenScroll>
        <QueryView query={countsQuery} placeholder={<PlaceholderList rowCount={3} />}>
          {counts => (
            <>
              <ListCard>
                <ExportRow kind="cards" rowCount={counts.cards} />
                <ExportRow kind="notes" rowCount={counts.notes} />
                <ExportRow kind="history" rowCount={counts.history} />
              </ListCard>
              <AppText variant="bodySmall" color="textMuted">
                {t('ownCards.export.description')}
              </AppText>
            </>
          )}
        </QueryView>
      </ScreenScroll>
    </ScreenContainer>
  );
}
