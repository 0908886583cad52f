import type { ReactElement } from 'react';
import type { OwnCard } from '../../domain/syncRecord';
import { useFormatters } from '../../hooks/useFormatters';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useTranslation } from '../../hooks/useTranslation';
import type { ImportRow } from '../../services/cardImport';
import { ButtonRow } from '../ButtonRow';
import { ListHeader } from '../Library/ListHeader';
import { ListSegment } from '../Library/ListSegment';
import { MetricRow } from '../MetricRow';
import { AppBar, ScreenContainer, ScreenList } from '../Screen';
import { SurfaceCard } from '../SurfaceCard';
import { TapGuard } from '../TapGuard';
import { ImportPreviewRow } from './ImportPreviewRow';

const STATUSES = ['new', 'duplicate', 'invalid'] as const;

interface ImportPreviewProps {
  rows: ImportRow[];
  isPending: boolean;
  onEdit: () => void;
  onImport: (cards: OwnCard[]) => void;
}

export function ImportPreview({
  rows,
  isPending,
  onEdit,
  onImport,
}: ImportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  useHardwareBack(onEdit);
  const filterRows = (status: ImportRow['status']): ImportRow[] =>
    rows.filter(row => row.status === status);
  const newRows = filterRows('new');
  const metrics = STATUSES.map(status => ({
    value: formatNumber(filterRows(status).length),
    label: t(`ownCards.import.counts.${status}`),
  }));

  return (
    <ScreenContainer
      header={<AppBar title={t('ownCards.import.preview')} onClose={onEdit} />}
      footer={
        <TapGuard>
          <ButtonRow
            secondary={{ label: t('ownCards.import.edit'), isDisabled: isPending, onPress: onEdit }}
            primary={{
              label: t('ownCards.import.add', { count: newRows.length }),
              isDisabled: newRows.length === 0,
              isPending,
              onPress: () => onImport(newRows),
            }}
          />
        </TapGuard>
      }
    >
      <ScreenList
        data={[...filterRows('invalid'), ...newRows, ...filterRows('duplicate')]}
        keyExtractor={row => String(row.lineNumber)}
        ListHeaderComponent={
          <ListHeader>
            <SurfaceCard variant="hero">
              <MetricRow isOnInverse metrics={metrics} />
            </SurfaceCard>
          </ListHeader>
        }
        renderItem={({ item, index }) => (
          <ListSegment index={index} itemCount={rows.length}>
            <ImportPreviewRow row={item} />
          </ListSegment>
        )}
      />
    </ScreenContainer>
  );
}
