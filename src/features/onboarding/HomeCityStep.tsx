import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { updateMeMutation } from '@/api/generated';
import { InlineMessage } from '@/components/InlineMessage';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { StepHeading } from '@/components/StepHeading';
import { useCurrentUser } from '@/features/auth/useCurrentUser';
import { CityPickerSheet } from '@/features/cities/CityPickerSheet';

import { StepIllustration } from './StepIllustration';

export function HomeCityStep(): ReactNode {
  const { t } = useTranslation();
  const homeCity = useCurrentUser().data?.homeCity;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const updateMutation = useMutation({ ...updateMeMutation(), meta: { hasInlineError: true } });

  return (
    <ScreenScrollView>
      <StepIllustration icon="city" />
      <StepHeading title={t('onboarding.city.title')} message={t('onboarding.city.message')} />
      <RowGroup>
        <GroupRow
          icon="pin"
          label={homeCity ?? t('onboarding.city.choose')}
          accessory={homeCity ? 'check' : 'chevronRight'}
          isLoading={updateMutation.isPending}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      {updateMutation.isError && (
        <InlineMessage tone="error" message={getErrorMessage(updateMutation.error)} />
      )}
      <CityPickerSheet
        isOpen={isPickerOpen}
        title={t('onboarding.city.homeCity')}
        onClose={() => setIsPickerOpen(false)}
        onSelect={({ name, lat, lng }) =>
          updateMutation.mutate({ body: { homeCity: { name, lat, lng } } })
        }
      />
    </ScreenScrollView>
  );
}
