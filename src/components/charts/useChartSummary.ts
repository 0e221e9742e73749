import { useTranslation } from 'react-i18next';

/** The text that a screen reader speaks instead of a chart. */
export function useChartSummary(title: string, items: readonly { description?: string }[]): string {
  const { t } = useTranslation();
  const descriptions = items.flatMap(({ description }) => description ?? []);
  return t('stats.chartSummary', { title, values: descriptions.join(t('format.listSeparator')) });
}
