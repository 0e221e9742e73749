import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/display/Text';
import { StackLayout } from '@/components/layout/StackLayout';
import { GroupedList } from '@/components/lists/GroupedList';
import { ListRow } from '@/components/lists/ListRow';
import { Sheet } from '@/components/overlays/Sheet';
import licenses from '@/generated/licenses.json';

type LicensedWork = (typeof licenses.works)[number];

const LICENSE_TEXTS: Record<string, string> = licenses.texts;

export function LicensesScreen(): ReactNode {
  const { t } = useTranslation();
  const [selectedWork, setSelectedWork] = useState<LicensedWork>();
  return (
    <StackLayout title={t('more.licenses.title')}>
      <GroupedList
        items={licenses.works}
        header={<Text color="onSurfaceVariant">{t('more.licenses.introduction')}</Text>}
        getHeading={({ isFont }) => t(isFont ? 'more.licenses.fonts' : 'more.licenses.libraries')}
        renderRow={(work) => (
          <ListRow
            title={work.name}
            subtitle={work.license}
            onPress={() => setSelectedWork(work)}
          />
        )}
      />
      {selectedWork && (
        <Sheet title={selectedWork.name} onClose={() => setSelectedWork(undefined)}>
          {/* One view for each paragraph: iOS leaves a very tall text view blank. */}
          {LICENSE_TEXTS[selectedWork.textId]?.split('\n\n').map((paragraph, index) => (
            <Text key={index} variant="label" selectable>
              {paragraph}
            </Text>
          ))}
        </Sheet>
      )}
    </StackLayout>
  );
}
