import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ModePicker } from '../../components/Challenge/ModePicker';
import { SubjectChips } from '../../components/Challenge/SubjectChips';
import { ErrorMessage } from '../../components/ErrorMessage';
import { AppBar, ScreenContainer, ScreenScroll } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { CHALLENGE_DIFFICULTIES, createDefaultSetup } from '../../domain/challenge';
import { FREE_CHALLENGES_PER_DAY } from '../../domain/quota';
import { useSetting } from '../../hooks/useSetting';
import { useTranslation } from '../../hooks/useTranslation';
import { useProfile, useQuota } from '../../store/learnerStore';

export function ChallengeSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const quota = useQuota();
  const { preferredSubjectIds } = useProfile();
  const savedSetup = useSetting('challengeSetup');
  const [setup, setSetup] = useState(savedSetup ?? createDefaultSetup(preferredSubjectIds));
  const hasSubjects = setup.subjectIds.length > 0;

  const footer = (
    <>
      {!hasSubjects && <ErrorMessage message={t('challenge.setup.subjectRequired')} />}
      {hasSubjects && quota.tier === 'free' && (
        <AppText variant="footnote" color="textMuted" align="center">
          {t('challenge.setup.freeStarts', {
            remainingCount: quota.remainingChallengeCount,
            total: FREE_CHALLENGES_PER_DAY,
          })}
        </AppText>
      )}
      <Button
        icon={Timer}
        label={t('challenge.setup.start')}
        isDisabled={!hasSubjects}
        onPress={() => navigation.navigate('Challenge', { setup })}
      />
    </>
  );

  return (
    <ScreenContainer header={<AppBar title={t('challenge.title')} />} footer={footer}>
      <ScreenScroll>
        <SubjectChips
          selectedIds={setup.subjectIds}
          onChange={subjectIds => setSetup({ ...setup, subjectIds })}
        />
        <SectionHeader title={t('challenge.setup.difficulty')} />
        <SegmentedControl<number>
          label={t('challenge.setup.difficulty')}
          options={CHALLENGE_DIFFICULTIES.map(value => ({
            value,
            label: `${value} · ${t(`challenge.difficulties.${value}`)}`,
          }))}
          selectedValue={setup.difficulty}
          onChange={difficulty => setSetup({ ...setup, difficulty })}
        />
        <SectionHeader title={t('challenge.setup.mode')} />
        <ModePicker selectedMode={setup.mode} onChange={mode => setSetup({ ...setup, mode })} />
      </ScreenScroll>
    </ScreenContainer>
  );
}
