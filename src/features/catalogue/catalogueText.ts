import type { CatalogueEntry, CatalogueMilestone, CatalogueSummary } from '@/api/generated';
import { i18n } from '@/i18n';
import { joinDetails } from '@/utils/text';

export function formatCatalogueSummary(summary: CatalogueSummary): string {
  return joinDetails([
    i18n.t('catalogue.showCount', { count: summary.eventCount }),
    i18n.t('catalogue.artistCount', { count: summary.artistCount }),
    summary.countryCount > 0 && i18n.t('catalogue.countryCount', { count: summary.countryCount }),
  ]);
}

/** The server's milestones are 1 or a multiple of 5, so every other ordinal ends in "th". */
function formatMilestone({ ordinal, artistName }: CatalogueMilestone, title: string): string {
  if (artistName === null) {
    return ordinal === 1
      ? i18n.t('catalogue.milestones.firstShow')
      : i18n.t('catalogue.milestones.show', { ordinal });
  }
  return artistName === title
    ? i18n.t('catalogue.milestones.headliner', { ordinal })
    : i18n.t('catalogue.milestones.artist', { ordinal, name: artistName });
}

/** Names the overall milestone and the highest one of an artist, of which a festival has many. */
export function formatMilestones({ milestones, event }: CatalogueEntry): string {
  const shownMilestones = [
    milestones.find((milestone) => milestone.artistName === null),
    milestones.find((milestone) => milestone.artistName !== null),
  ];
  return joinDetails(
    shownMilestones.map((milestone) => milestone && formatMilestone(milestone, event.title)),
  );
}
