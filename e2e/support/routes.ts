import { expect } from '@playwright/test';

import type { DevApi } from './devApi';
import type { Phone } from './phone';

/** `server`: the screen reads from the API. `member`: it needs a session. `form`: it has a text field. */
type Trait = 'server' | 'member' | 'form';

const SCREENS: [name: string, path: string, ...traits: Trait[]][] = [
  ['popular', '/', 'server'],
  ['discover', '/discover', 'server'],
  ['search', '/search', 'server', 'form'],
  ['leaderboards', '/leaderboards', 'server'],
  ['event', '/(popular)/events/:eventId', 'server'],
  ['artist', '/(popular)/artists/:artistId', 'server'],
  ['venue', '/(popular)/venues/:venueId', 'server'],
  ['profile', '/profile', 'server', 'member'],
  ['catalogue', '/catalogue', 'server', 'member'],
  ['gallery', '/gallery', 'server', 'member'],
  ['saved', '/saved', 'server', 'member'],
  ['followed-artists', '/followed-artists', 'server', 'member'],
  ['missed-shows', '/missed-shows', 'server', 'member'],
  ['stats', '/stats', 'server', 'member'],
  ['inbox', '/inbox', 'server', 'member'],
  ['proposals', '/proposals', 'server', 'member'],
  ['history-import', '/history-import', 'server', 'member'],
  ['import', '/(profile)/import', 'member'],
  ['uploads', '/(profile)/uploads', 'member'],
  ['matched-shows', '/(profile)/matched-shows', 'member'],
  ['excluded-venues', '/(profile)/excluded-venues', 'server', 'member'],
  ['settings', '/settings', 'server', 'member'],
  ['settings-name', '/settings/name', 'server', 'member', 'form'],
  ['settings-notifications', '/settings/notifications', 'server', 'member'],
  ['settings-blocked', '/settings/blocked', 'server', 'member'],
  ['moderation', '/moderation', 'server', 'member'],
  ['year-review', '/year-review?year=2024', 'server', 'member'],
  ['welcome', '/welcome', 'server', 'member'],
  ['create-event', '/create-event', 'member', 'form'],
  ['private-show', '/private-show', 'member', 'form'],
  ['event-note', '/event-note?eventId=:eventId', 'server', 'member', 'form'],
  ['share-media', '/share-media?eventId=:eventId', 'server', 'member'],
  ['viewer', '/viewer?list=event&id=:eventId', 'server'],
  ['points', '/points'],
  ['not-found', '/no-such-page'],
];

/** Loads the app once, then navigates to each screen that has `trait` and yields its name. */
export async function* visitScreens(api: DevApi, phone: Phone, trait?: Trait) {
  const { items } = await api.send('GET', '/events?segment=past');
  const { id: eventId, artists, venue } = items[0];
  const ids: Record<string, string> = { eventId, artistId: artists[0].id, venueId: venue.id };

  await phone.open('/settings/rules');
  await expect(phone.getText('Look after each other')).toBeVisible();
  for (const [name, path, ...traits] of SCREENS) {
    if (trait === undefined || traits.includes(trait)) {
      await phone.navigate(path.replace(/:(\w+)/, (_, key: string) => ids[key] ?? ''));
      yield name;
    }
  }
}
