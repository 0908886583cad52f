import { memo, type ReactElement } from 'react';
import type { SubjectId } from '../../domain/catalog';
import { useTranslation } from '../../hooks/useTranslation';
import { SUBJECT_ICONS } from '../../theme/subjectIcons';
import { Badge } from '../Badge';

export const SubjectBadge = memo(function SubjectBadgeView({
  subjectId,
}: {
  subjectId: SubjectId;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`common.subjects.${subjectId}`)}
      tone={subjectId}
      icon={SUBJECT_ICONS[subjectId]}
    />
  );
});
