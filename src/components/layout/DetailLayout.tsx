import Trash from 'lucide-react-native/icons/trash';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Footer } from './Footer';
import { ScrollContent } from './ScrollContent';
import { StackLayout } from './StackLayout';
import { Button } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';

interface DetailLayoutProps extends PropsWithChildren {
  title: string;
  onEdit: () => void;
  onDelete: () => void;
  /** A button beside Delete, such as Share. */
  footerButton?: ReactNode;
  /** Set when `children` is a virtualized list, which scrolls by itself. */
  hasOwnScroll?: boolean;
}

export function DetailLayout({
  title,
  onEdit,
  onDelete,
  footerButton,
  hasOwnScroll = false,
  children,
}: DetailLayoutProps): ReactNode {
  const { t } = useTranslation();
  return (
    <StackLayout
      title={title}
      action={{ label: t('common.edit'), onPress: onEdit }}
      footer={
        <Footer>
          <ButtonRow>
            {footerButton}
            <Button
              label={t('common.delete')}
              icon={Trash}
              variant="destructive"
              onPress={onDelete}
            />
          </ButtonRow>
        </Footer>
      }
    >
      {hasOwnScroll ? children : <ScrollContent>{children}</ScrollContent>}
    </StackLayout>
  );
}
