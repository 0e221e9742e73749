import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/display/Icon';
import { IconTile } from '@/components/display/IconTile';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { findById } from '@/domain/journal';
import type { Practice } from '@/domain/records';
import { useFormatters } from '@/i18n/FormattersContext';
import { capitalizeText } from '@/i18n/textFormatters';
import { useJournal } from '@/stores/hooks';
import { SPACING } from '@/theme';

/** A longer duration, such as "1 Std. 40 Min.", does not fit a small phone at full size. */
const MAX_LARGE_DURATION_LENGTH = 6;

export function PracticeSummaryCard({ practice }: { practice: Practice }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatTime } = useFormatters();
  const plan = findById(useJournal('plannedEvents'), practice.plannedEventId);
  const durationText = formatDuration(practice.durationMin);

  function describeTimes(): string | undefined {
    const start = practice.startTime && formatTime(practice.startTime);
    const end = practice.endTime && formatTime(practice.endTime);
    if (!start) {
      return end && t('practice.detail.until', { end });
    }
    return end ? t('format.range', { start, end }) : t('practice.detail.from', { start });
  }

  return (
    <Card hasTape>
      <Text variant="script">{capitalizeText(formatDate(practice.date, 'heading', 'always'))}</Text>
      <View style={styles.duration}>
        <IconTile icon={Timer} />
        <Text
          variant={durationText.length > MAX_LARGE_DURATION_LENGTH ? 'title' : 'score'}
          style={styles.text}
        >
          {durationText}
        </Text>
      </View>
      <DetailLine icon={Clock} text={describeTimes()} />
      <DetailLine icon={MapPin} text={practice.location} />
      <DetailLine icon={CalendarCheck} text={plan?.title} />
    </Card>
  );
}

function DetailLine({ icon, text }: { icon: LucideIcon; text: string | undefined }): ReactNode {
  return text ? (
    <View style={styles.line}>
      <Icon source={icon} color="onSurfaceVariant" size={18} />
      <Text style={styles.text}>{text}</Text>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  duration: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
