import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { SheetContent } from '@/components/SheetContent';
import { useCloseScreen } from '@/components/useCloseScreen';

export function PointsRulesScreen(): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'leaderboards.rules' });
  const closeScreen = useCloseScreen();

  return (
    <SheetContent title={t('title')} message={t('message')}>
      <RowGroup>
        <GroupRow
          icon="navigate"
          label={t('checkIn.label')}
          description={t('checkIn.description')}
          value={t('checkIn.value')}
          valueColor="award"
        />
        <GroupRow
          icon="photos"
          label={t('share.label')}
          description={t('share.description')}
          value={t('share.value')}
          valueColor="award"
        />
      </RowGroup>
      <RowGroup footnote={t('footnote')}>
        <GroupRow icon="people" label={t('fans.label')} description={t('fans.description')} />
        <GroupRow icon="artist" label={t('artists.label')} description={t('artists.description')} />
      </RowGroup>
      <Button variant="secondary" label={t('close')} onPress={closeScreen} />
    </SheetContent>
  );
}
