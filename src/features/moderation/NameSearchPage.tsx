import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/ScreenHeader';
import { useSearchText } from '@/components/useSearchText';

import { ModeratorOnly } from './ModeratorOnly';

interface NameSearchPageProps {
  title: string;
  children: (nameQuery: string) => ReactNode;
}

/** A moderator's list with a search for a display name in its header. */
export function NameSearchPage({ title, children }: NameSearchPageProps): ReactNode {
  const { t } = useTranslation();
  const { query, changeText } = useSearchText();

  return (
    <>
      <ScreenHeader
        title={title}
        search={{
          placeholder: t('moderation.members.searchLabel'),
          onChangeText: (event) => changeText(event.nativeEvent.text),
        }}
      />
      <ModeratorOnly>{children(query)}</ModeratorOnly>
    </>
  );
}
