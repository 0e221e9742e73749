import Share from 'lucide-react-native/icons/share';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Text } from '@/components/display/Text';
import { ErrorMessage } from '@/components/forms/ErrorMessage';
import { useMatchTexts } from '@/components/matches/useMatchTexts';
import { Sheet } from '@/components/overlays/Sheet';
import { isTeamMatch, type MatchRecord } from '@/domain/records';
import { joinDetails } from '@/i18n/textFormatters';
import { useServices } from '@/services/ServicesContext';
import { useJournal } from '@/stores/hooks';
import { createThemedStyles, SPACING } from '@/theme';

import { OrderOfPlay } from './OrderOfPlay';
import { ResultCard } from './ResultCard';

/** Previews the image, which never holds the user's notes, and then opens the share sheet. */
export function ShareButton({ match }: { match: MatchRecord }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { files } = useServices();
  const { describeFormat } = useMatchTexts();
  const tournament = useJournal('tournaments').get(match.tournamentId ?? '');
  const imageRef = useRef<View>(null);
  const [status, setStatus] = useState<'closed' | 'open' | 'sharing' | 'failed'>('closed');

  async function shareImage(): Promise<void> {
    setStatus('sharing');
    try {
      const isShared = await files.shareViewImage(`rallybook-${match.date}.png`, imageRef);
      setStatus(isShared ? 'closed' : 'open');
    } catch (error) {
      console.error('Failed to share the match image', error);
      setStatus('failed');
    }
  }

  return (
    <>
      <Button
        label={t('matches.detail.share')}
        icon={Share}
        variant="neutral"
        onPress={() => setStatus('open')}
      />
      {status !== 'closed' && (
        <Sheet
          title={t('matches.detail.shareTitle')}
          onClose={() => setStatus('closed')}
          footer={
            <>
              {status === 'failed' && <ErrorMessage message={t('matches.detail.shareFailed')} />}
              <Button
                label={t('matches.detail.shareImage')}
                icon={Share}
                isBusy={status === 'sharing'}
                onPress={shareImage}
              />
            </>
          }
        >
          <View ref={imageRef} collapsable={false} style={styles.image}>
            <Text variant="section" align="center">
              {joinDetails(tournament?.name, describeFormat(match))}
            </Text>
            <ResultCard match={match} />
            {isTeamMatch(match) && <OrderOfPlay teamMatch={match} />}
            <Text variant="script" color="primary" align="center">
              Rallybook
            </Text>
          </View>
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  image: {
    gap: SPACING.md,
    marginHorizontal: -SPACING.lg,
    padding: SPACING.lg,
    backgroundColor: colors.backgroundTinted,
  },
}));
