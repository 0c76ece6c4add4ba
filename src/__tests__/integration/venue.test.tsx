import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import type { VenueDetail } from '@/api/generated';
import { fakeServices } from '@dev/services';
import { createPage, fakeApi } from '@test/fakeApi';
import { createEvent, createVenue } from '@test/fixtures/events';
import { pressButton, renderApp } from '@test/renderApp';

const VENUE_URL = '/venues/venue-1';
const venue: VenueDetail = {
  ...createVenue({ name: 'Rock & Roll (Hall)', city: 'Portland', region: 'Maine' }),
  countryName: 'United States',
  picture: null,
  shareUrl: 'https://houselights.test/links/venues/venue-1',
};

beforeEach(() => fakeApi.respond(`GET ${VENUE_URL}`, venue));

it('shows the city, region and country', async () => {
  await renderApp({ url: VENUE_URL });

  expect(await screen.findByText('Portland · Maine · United States')).toBeOnTheScreen();
});

it('opens a past show', async () => {
  fakeApi.respond(`GET ${VENUE_URL}/events`, ({ query }) =>
    createPage(query.segment === 'past' ? [createEvent({ startsInHours: -100 })] : []),
  );
  await renderApp({ url: VENUE_URL });

  await pressButton(/^Velvet Static/);

  expect(fakeApi.getRequests('GET /events/event-1')).toHaveLength(1);
});

it('opens the position in the maps app', async () => {
  const openUrl = jest.fn().mockResolvedValue(undefined);
  await renderApp({ url: VENUE_URL, services: { system: { ...fakeServices.system, openUrl } } });

  await pressButton('Open in Maps');

  expect(openUrl).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?ll=52.5075,13.4519&q=Rock%20%26%20Roll%20(Hall)',
      android: 'geo:0,0?q=52.5075,13.4519(Rock%20%26%20Roll%20Hall)',
    }),
  );
});

it('shares the venue’s link', async () => {
  const shareLink = jest.fn().mockResolvedValue(undefined);
  await renderApp({ url: VENUE_URL, services: { system: { ...fakeServices.system, shareLink } } });

  await pressButton('Share link');

  expect(shareLink).toHaveBeenCalledWith({ title: venue.name, url: venue.shareUrl });
});
