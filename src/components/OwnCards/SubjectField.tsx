import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { SUBJECT_IDS, type SubjectId } from '../../domain/catalog';
import { useTranslation } from '../../hooks/useTranslation';
import { SUBJECT_ICONS } from '../../theme/subjectIcons';
import { useAppTheme } from '../../theme/theme';
import { BottomSheet } from '../BottomSheet';
import { ChipGrid } from '../ChipGrid';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';

interface SubjectFieldProps {
  selectedId: SubjectId;
  onChange: (subjectId: SubjectId) => void;
}

export function SubjectField({ selectedId, onChange }: SubjectFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [isOpen, setIsOpen] = useState(false);
  const selectSubject = (subjectId: SubjectId): void => {
    onChange(subjectId);
    setIsOpen(false);
  };
  return (
    <>
      <ListCard>
        <ListRow
          icon={SUBJECT_ICONS[selectedId]}
          tone={selectedId}
          title={t('ownCards.subject')}
          value={t(`common.subjects.${selectedId}`)}
          trailing={<ChevronDown size={18} color={colors.borderStrong} />}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      {isOpen && (
        <BottomSheet title={t('ownCards.subject')} onClose={() => setIsOpen(false)}>
          <ChipGrid
            label={t('ownCards.subject')}
            options={SUBJECT_IDS.map(value => ({
              value,
              tone: value,
              label: t(`common.subjects.${value}`),
            }))}
            selectedValue={selectedId}
            onChange={selectSubject}
          />
        </BottomSheet>
      )}
    </>
  );
}
