import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { GroupRow } from '@/components/RowGroup';
import { CityPickerSheet } from '@/features/cities/CityPickerSheet';

import { useUpdateUser } from './useUpdateUser';

export function HomeCityRow({ homeCity }: { homeCity: string | null }): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const updateUser = useUpdateUser();

  function removeHomeCity(): void {
    setIsPickerOpen(false);
    updateUser.mutate({ homeCity: null });
  }

  return (
    <>
      <GroupRow
        icon="city"
        label={t('settings.homeCity')}
        value={homeCity ?? t('settings.notSet')}
        isLoading={updateUser.isPending}
        onPress={() => setIsPickerOpen(true)}
      />
      <CityPickerSheet
        isOpen={isPickerOpen}
        title={t('settings.homeCity')}
        shortcuts={
          homeCity !== null && (
            <ListRow
              leading={<IconTile icon="close" />}
              title={t('settings.removeHomeCity')}
              onPress={removeHomeCity}
            />
          )
        }
        onSelect={({ name, lat, lng }) => updateUser.mutate({ homeCity: { name, lat, lng } })}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
