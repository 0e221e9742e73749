import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Caption } from '@/components/display/Caption';
import { Card } from '@/components/layout/Card';
import { DividedRows } from '@/components/lists/DividedRows';
import { WinRateRing } from '@/components/matches/WinRateRing';
import { MATCH_FORMATS } from '@/domain/matches/matchFilter';
import type { MatchStatistics } from '@/domain/statistics/matchStatistics';
import { useFormatters } from '@/i18n/FormattersContext';
import { joinDetails } from '@/i18n/textFormatters';
import { createThemedStyles, RADIUS, scaleWithFont, SPACING } from '@/theme';

import { WinRateRow } from './PercentRow';

/** A longer record, such as 1200–950, does not fit inside the ring. */
const MAX_RING_CAPTION_LENGTH = 7;
/** With less room beside the ring, the format rows move below it. */
const MIN_FORMAT_ROWS_WIDTH = 180;

export function OverallCard({ statistics }: { statistics: MatchStatistics }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatRecord } = useFormatters();
  const { overall, formats, own } = statistics;
  const recordText = formatRecord(overall);
  const isRecordInRing = recordText.length <= MAX_RING_CAPTION_LENGTH;
  const flexBasis = scaleWithFont(MIN_FORMAT_ROWS_WIDTH);
  return (
    <Card hasTape>
      <View style={styles.summary}>
        <WinRateRing record={overall} caption={isRecordInRing ? recordText : undefined} />
        <View style={[styles.formatRows, { flexBasis }]}>
          <DividedRows>
            {MATCH_FORMATS.map((format) => (
              <WinRateRow
                key={format}
                label={t(`matches.format.${format}`)}
                record={formats[format]}
                style={styles.formatRow}
              />
            ))}
          </DividedRows>
        </View>
      </View>
      <Caption align="right">
        {joinDetails(
          !isRecordInRing && t('stats.overallRecord', { record: recordText }),
          overall.draws > 0 && t('stats.teamDrawCount', { count: overall.draws }),
        )}
      </Caption>
      <View style={styles.ownMatches}>
        <WinRateRow label={t('stats.ownMatches.title')} record={own.total} />
        <Caption variant="small">{t('stats.ownMatches.description')}</Caption>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.lg,
    rowGap: SPACING.xs,
    paddingTop: SPACING.xs,
  },
  formatRows: { flexGrow: 1, flexShrink: 1 },
  formatRow: { paddingVertical: 7 },
  ownMatches: {
    marginHorizontal: -SPACING.sm,
    marginBottom: -SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.background,
  },
}));
