import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ArtistCard } from '@/api/generated';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Artwork } from '@/components/Artwork';
import { runAfterDismissal } from '@/components/BottomSheet';
import { OptionPickerSheet } from '@/components/pickers/OptionPickerSheet';
import { Touchable } from '@/components/Touchable';
import { ArtistPickerSheet } from '@/features/search/ArtistPickerSheet';
import { createThemedStyles, roundedCorners, spacing } from '@/theme';
import { joinDetails } from '@/utils/text';

const OTHER_ARTIST_VALUE = 'other';

function formatArtistName(artist: ArtistCard): string {
  return joinDetails([artist.name, artist.disambiguation]);
}

interface ArtistPickerProps {
  artist: ArtistCard | undefined;
  choices: ArtistCard[];
  onSelect: (artistId: string) => void;
}

export function ArtistPicker({ artist, choices, onSelect }: ArtistPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [openSheet, setOpenSheet] = useState<'options' | 'search' | null>(null);
  const name = artist ? formatArtistName(artist) : t('leaderboards.picker.placeholder');
  const isSearchResult = artist && !choices.some(({ id }) => id === artist.id);
  const artistOptions = (isSearchResult ? [artist, ...choices] : choices).map((choice) => ({
    value: choice.id,
    label: formatArtistName(choice),
  }));

  return (
    <>
      <Touchable
        aria-label={`${t('leaderboards.picker.label')}, ${name}`}
        onPress={() => setOpenSheet(artistOptions.length > 0 ? 'options' : 'search')}
        style={styles.field}
      >
        {artist && (
          <Artwork
            image={artist.picture}
            seed={artist.id}
            name={artist.name}
            size={36}
            shape="circle"
          />
        )}
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
          {name}
        </AppText>
        <AppIcon name="expand" size={18} color="secondaryText" />
      </Touchable>
      <OptionPickerSheet
        isOpen={openSheet === 'options'}
        title={t('leaderboards.picker.label')}
        // First, so that it needs no scrolling past a long list of followed artists.
        options={[
          { value: OTHER_ARTIST_VALUE, label: t('leaderboards.picker.otherArtist') },
          ...artistOptions,
        ]}
        value={artist?.id ?? null}
        onSelect={(value) =>
          value === OTHER_ARTIST_VALUE
            ? runAfterDismissal(() => setOpenSheet('search'))
            : onSelect(value)
        }
        onClose={() => setOpenSheet(null)}
      />
      <ArtistPickerSheet
        isOpen={openSheet === 'search'}
        onSelect={({ id }) => onSelect(id)}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    ...roundedCorners.large,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    marginHorizontal: spacing.lg,
    marginTop: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.card,
  },
  name: { flex: 1 },
}));
