import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { UserNotes } from '@/components/display/StickyNote';
import { DeletedRecordScreen } from '@/components/layout/DeletedRecordScreen';
import { DetailLayout } from '@/components/layout/DetailLayout';
import { useMatchDeletion } from '@/components/matches/useMatchDeletion';
import { useMatchTexts } from '@/components/matches/useMatchTexts';
import { findById } from '@/domain/journal';
import { isTeamMatch } from '@/domain/records';
import type { StackScreenProps } from '@/navigation/routes';
import { useJournal } from '@/stores/hooks';

import { OrderOfPlay } from './OrderOfPlay';
import { RelatedRecords } from './RelatedRecords';
import { ResultCard } from './ResultCard';
import { ShareButton } from './ShareButton';

export function MatchDetailScreen({
  navigation,
  route,
}: StackScreenProps<'MatchDetail'>): ReactNode {
  const { t } = useTranslation();
  const { describeFormat } = useMatchTexts();
  const deleteMatch = useMatchDeletion();
  const { matchId } = route.params;
  const match = findById(useJournal('matches'), matchId);
  if (!match) {
    return <DeletedRecordScreen title={t('matches.detail.title')} />;
  }

  const openForm = (): void => navigation.navigate('MatchForm', { matchId });
  const openPlayer = (playerId: string): void => navigation.navigate('PlayerDetail', { playerId });

  return (
    <DetailLayout
      title={describeFormat(match)}
      onEdit={openForm}
      onDelete={() => deleteMatch(match, navigation.goBack)}
      footerButton={<ShareButton match={match} />}
    >
      <ResultCard match={match} onPressPlayer={openPlayer} />
      {match.result === 'incomplete' && (
        <Button label={t('matches.detail.continueEntry')} icon={Pencil} onPress={openForm} />
      )}
      <RelatedRecords match={match} />
      {isTeamMatch(match) && <OrderOfPlay teamMatch={match} onPressPlayer={openPlayer} />}
      <UserNotes notes={match.notes} />
    </DetailLayout>
  );
}
