import { useState, type ReactElement } from 'react';
import type { LicenseNotice } from '../../assets/licenses';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { PlaceholderList } from '../../components/LoadingPlaceholder';
import { QueryView } from '../../components/QueryView';
import { AppBar, ScreenContainer, ScreenList } from '../../components/Screen';
import { useLicenseNotices } from '../../hooks/queries/useLicenseNotices';
import { useTranslation } from '../../hooks/useTranslation';
import { layout } from '../../theme/layout';

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const noticesQuery = useLicenseNotices();
  const [openNotice, setOpenNotice] = useState<LicenseNotice | null>(null);
  return (
    <ScreenContainer header={<AppBar title={t('about.licenses.title')} />}>
      <ScreenList
        data={noticesQuery.data}
        contentContainerStyle={layout.stack}
        ListEmptyComponent={
          <QueryView query={noticesQuery} placeholder={<PlaceholderList rowCount={8} />}>
            {() => null}
          </QueryView>
        }
        renderItem={({ item: notice }) => (
          <ListCard>
            <ListRow
              title={t('about.licenses.packages', {
                name: notice.packageNames[0],
                count: notice.packageNames.length - 1,
              })}
              subtitle={notice.license}
              onPress={() => setOpenNotice(notice)}
            />
          </ListCard>
        )}
      />
      {openNotice && (
        <BottomSheet title={openNotice.license} onClose={() => setOpenNotice(null)}>
          <AppText variant="label">{openNotice.packageNames.join(', ')}</AppText>
          <AppText selectable variant="bodySmall" color="textMuted">
            {openNotice.text}
          </AppText>
        </BottomSheet>
      )}
    </ScreenContainer>
  );
}
