import { useTranslation } from 'react-i18next';

import type { PieSlice } from '@/components/charts/PieChart';
import { useCategoryNames } from '@/components/practice/useCategoryNames';
import type { CategoryMinutes } from '@/domain/statistics/categoryMinutes';
import { useChartColors } from '@/theme/chartColors';

/** `value` is in minutes. */
export interface CategorySlice extends Omit<PieSlice, 'description'> {
  label: string;
}

/** Each list adds up to the total practice time. */
interface CategorySlices {
  allSlices: CategorySlice[];
  /** The categories without a color of their own are merged into one slice. */
  groupedSlices: CategorySlice[];
}

export function useCategorySlices({
  categories,
  unassignedMinutes,
}: CategoryMinutes): CategorySlices {
  const { t } = useTranslation();
  const getCategoryName = useCategoryNames();
  const { ranked, grouped, unassigned } = useChartColors();

  const slices = categories.map(({ categoryKey, minutes }, index) => ({
    label: getCategoryName(categoryKey),
    value: minutes,
    marker: String(index + 1),
    colors: ranked[index] ?? grouped,
  }));
  const unassignedSlices = [
    {
      label: t('stats.categories.other'),
      value: unassignedMinutes,
      marker: '',
      colors: unassigned,
    },
  ].filter(({ value }) => value > 0);
  const allSlices = [...slices, ...unassignedSlices];

  const smallSlices = slices.slice(ranked.length);
  if (smallSlices.length <= 1) {
    return { allSlices, groupedSlices: allSlices };
  }
  const mergedSlice = {
    label: t('stats.categories.more', { categoryCount: smallSlices.length }),
    value: smallSlices.reduce((sum, { value }) => sum + value, 0),
    marker: `${ranked.length + 1}+`,
    colors: grouped,
  };
  return {
    allSlices,
    groupedSlices: [...slices.slice(0, ranked.length), mergedSlice, ...unassignedSlices],
  };
}
