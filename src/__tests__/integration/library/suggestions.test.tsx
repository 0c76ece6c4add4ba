import { screen } from 'expo-router/testing-library';

import { createPage, fakeApi } from '@test/fakeApi';
import {
  arrangeImportApi,
  createAsset,
  createCandidate,
  listUploadBodies,
  listUploadedFiles,
  setLibraryAssets,
} from '@test/fixtures/library';
import {
  advanceTime,
  memberSession,
  pressButton,
  renderApp,
  restartApp,
  user,
} from '@test/renderApp';

async function startScan() {
  await renderApp({ url: '/import', session: memberSession });
  await pressButton('Find my concerts');
}

describe('more from that night', () => {
  const unlocatedPhoto = createAsset('no-gps', { position: null });

  beforeEach(() => arrangeImportApi());

  function arrangeAttendance() {
    const { geofence, ...event } = createCandidate();
    const window = { ...event, windowStartsAt: geofence.opensAt, windowEndsAt: geofence.closesAt };
    fakeApi.respond('GET /media/attended-event-windows', createPage([window]));
  }

  it('assigns an accepted photo to the attended show by hand', async () => {
    arrangeAttendance();
    setLibraryAssets([unlocatedPhoto]);
    await startScan();

    await pressButton(/1 photo without a location/);
    await pressButton('Add 1 photo');
    await advanceTime(1000);

    expect(listUploadBodies()).toMatchObject([{ file: 'file:no-gps', eventId: 'event-1' }]);
  });

  it('offers the photos of a show that the same scan found', async () => {
    setLibraryAssets([createAsset('concert'), unlocatedPhoto]);
    await startScan();

    await pressButton('Add 1 show');

    expect(await screen.findByText('1 photo without a location')).toBeOnTheScreen();
  });

  it('offers nothing from a show that was unticked', async () => {
    setLibraryAssets([createAsset('concert'), unlocatedPhoto]);
    await startScan();
    await screen.findByText('Found 1 show');

    await user.press(screen.getByRole('checkbox', { name: /^Juno Park/ }));
    await pressButton('Continue without adding');
    await screen.findByText('No new shows found');

    expect(screen.queryByText('More from that night')).not.toBeOnTheScreen();
  });

  it('leaves out screenshots', async () => {
    arrangeAttendance();
    setLibraryAssets([
      unlocatedPhoto,
      createAsset('screenshot', { position: null, isScreenshot: true }),
    ]);

    await startScan();

    expect(await screen.findByText('1 photo without a location')).toBeOnTheScreen();
  });
});

describe('forgotten shows', () => {
  const eveningPhotos = Array.from({ length: 5 }, (_, index) =>
    createAsset(`evening-${index}`, {
      takenAt: Date.parse('2019-05-12T19:00:00Z') + index * 600_000,
      position: { lat: 52.515812, lng: 13.229234 },
    }),
  );

  beforeEach(() => {
    arrangeImportApi([]);
    setLibraryAssets(eveningPhotos);
    fakeApi.respond('GET /cities/nearest', { name: 'Berlin', region: null, country: 'DE' });
    fakeApi.respond('POST /private-events', { id: 'private-1', title: '' });
  });

  async function openCluster() {
    await startScan();
    await pressButton(/^5 photos on 12 May 2019/);
  }

  async function nameEvent() {
    await user.type(await screen.findByLabelText('Artist'), 'Glass Harbour');
    await pressButton('Add to Catalogue');
    await advanceTime(1000);
  }

  it('sends only the scan’s cell until the member confirms', async () => {
    await openCluster();
    await screen.findByText('5 photos on 12 May 2019: who played?');

    const requests = fakeApi.requests.filter((request) =>
      /2019|52\.5/.test(JSON.stringify(request)),
    );

    expect(requests.map(({ route }) => route)).toEqual(['POST /media/geofence-lookup']);
  });

  it('records a private show with the date and the nearest city', async () => {
    await openCluster();

    await nameEvent();

    expect(fakeApi.getRequests('POST /private-events')).toMatchObject([
      { body: { date: '2019-05-12', artistNames: ['Glass Harbour'], location: 'Berlin, DE' } },
    ]);
  });

  it('uploads only the photos that stay ticked', async () => {
    await openCluster();
    const [firstPhoto] = await screen.findAllByRole('checkbox', { name: /^Photo/ });

    await user.press(firstPhoto);
    await nameEvent();

    expect(listUploadedFiles()).toEqual([1, 2, 3, 4].map((index) => `file:evening-${index}`));
  });

  it('asks for the artist before it sends anything', async () => {
    await openCluster();

    await pressButton('Add to Catalogue');

    expect(await screen.findByText('Enter who played.')).toBeOnTheScreen();
    expect(fakeApi.getRequests('GET /cities/nearest')).toEqual([]);
  });

  it('keeps the typed name when the show cannot be saved', async () => {
    fakeApi.reject('POST /private-events', 422, 'invalid_request', 'That name is too long.');
    await openCluster();

    await nameEvent();

    expect(screen.getByText('That name is too long.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Artist')).toHaveDisplayValue('Glass Harbour');
  });

  it('adds the photos to the Catalogue’s show of that date', async () => {
    const show = {
      eventId: 'imported-1',
      title: 'Mara Oyelaran',
      venueName: null,
      startDate: '2019-05-12',
      endDate: '2019-05-12',
    };
    fakeApi.respond('GET /catalogue/dates', createPage([show]));
    await startScan();

    await pressButton(/Was this Mara Oyelaran\?/);
    await pressButton('Add to Catalogue');
    await advanceTime(1000);

    expect(listUploadBodies().map(({ eventId }) => eventId)).toEqual(Array(5).fill('imported-1'));
  });

  it('does not ask again about an evening that was not a show', async () => {
    await openCluster();
    await pressButton('Not a show');

    await restartApp('/import');
    await pressButton('Find my concerts');
    await screen.findByText('No new shows found');

    expect(screen.queryByText('Forgotten shows')).not.toBeOnTheScreen();
  });
});
