import { xor } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SUBJECT_IDS, type SubjectId } from '../../domain/catalog';
import { useTranslation } from '../../hooks/useTranslation';
import { layout } from '../../theme/layout';
import { SUBJECT_ICONS } from '../../theme/subjectIcons';
import { ChoiceCard } from '../ChoiceCard';
import { IconTile } from '../IconTile';

interface SubjectPickerProps {
  selectedIds: SubjectId[];
  onChange: (selectedIds: SubjectId[]) => void;
}

export function SubjectPicker({ selectedIds, onChange }: SubjectPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={layout.grid}>
      {SUBJECT_IDS.map(subjectId => (
        <ChoiceCard
          key={subjectId}
          role="checkbox"
          label={t(`common.subjects.${subjectId}`)}
          leading={<IconTile icon={SUBJECT_ICONS[subjectId]} tone={subjectId} size={38} />}
          isSelected={selectedIds.includes(subjectId)}
          onPress={() => onChange(xor(selectedIds, [subjectId]))}
        />
      ))}
    </View>
  );
}
