import { fireEvent, screen } from 'expo-router/testing-library';

import type { GalleryItem } from '@/api/generated';
import { useFakeMediaLibraryStore } from '@dev/services/fakeMediaLibrary';
import { createPage, fakeApi } from '@test/fakeApi';
import { createEvent } from '@test/fixtures/events';
import { createGalleryItem, createMediaEvent, videoFields } from '@test/fixtures/media';
import { answerDialog, memberSession, pressButton, renderApp, user } from '@test/renderApp';

const photo = createGalleryItem();
const sharedPhoto = createGalleryItem({ id: 'media-2', visibility: 'public' });
const unmatchedPhoto = createGalleryItem({ id: 'media-3', event: null });
const otherEvent = createEvent({ id: 'event-2', title: 'Juno Park' });

async function openGallery(items: GalleryItem[]) {
  fakeApi.respond('GET /media', createPage(items));
  fakeApi.respond('POST /media/batch-update', { items: [] });
  await renderApp({ url: '/gallery', session: memberSession });
}

async function openMenu(label: string) {
  await user.longPress(await screen.findByRole('button', { name: label }));
}

async function selectAll() {
  await pressButton('Select');
  for (const checkbox of await screen.findAllByRole('checkbox')) {
    await user.press(checkbox);
  }
}

function getUpdateBodies() {
  return fakeApi.getRequests('POST /media/batch-update').map((request) => request.body);
}

it('groups items under their event and the Unmatched ones under Unmatched', async () => {
  await openGallery([photo, sharedPhoto, unmatchedPhoto]);

  await screen.findByText('12 Dec 2025');

  const headings = screen.getAllByRole('heading', { name: /^(Velvet Static|Unmatched)$/ });
  expect(headings.map(({ props }) => props.children)).toEqual(['Velvet Static', 'Unmatched']);
});

it('dates an event in the time zone of its venue', async () => {
  const event = createMediaEvent({ startsAt: '2023-12-31T15:30:00Z', timeZone: 'Asia/Tokyo' });

  await openGallery([createGalleryItem({ event })]);

  expect(await screen.findByText('1 Jan 2024')).toBeOnTheScreen();
});

it('labels a shared video with its length and its visibility', async () => {
  await openGallery([createGalleryItem({ ...videoFields, visibility: 'public' })]);

  expect(
    await screen.findByRole('button', { name: 'Video, 0:28, Velvet Static, Shared' }),
  ).toBeOnTheScreen();
});

it('requests the Unmatched items when their chip is pressed', async () => {
  fakeApi.respond('GET /media/counts', { all: 4, shared: 0, private: 4, videos: 0, unmatched: 3 });
  await openGallery([photo]);

  await pressButton('Unmatched 3');

  expect(fakeApi.getRequests('GET /media').at(-1)?.query.filter).toBe('unmatched');
});

it('continues a group with the next page', async () => {
  await openGallery([]);
  fakeApi.respond('GET /media', ({ query }) =>
    query.cursor ? createPage([sharedPhoto]) : createPage([photo], 'page-2'),
  );
  await pressButton('Videos');

  await fireEvent(await screen.findByText('Velvet Static'), 'endReached');

  await screen.findByRole('button', { name: 'Photo, Velvet Static, Shared' });
  expect(screen.getAllByText('Velvet Static')).toHaveLength(1);
});

it('offers Import when the gallery is empty', async () => {
  await openGallery([]);

  await pressButton('Import photos');

  expect(screen).toHavePathname('/import');
});

it('offers Retry when the gallery fails to load', async () => {
  fakeApi.reject('GET /media', 500);

  await renderApp({ url: '/gallery', session: memberSession });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('asks a guest to sign in', async () => {
  await renderApp({ url: '/gallery' });

  expect(await screen.findByText('Sign in to see this')).toBeOnTheScreen();
});

it('shares an item from its long-press menu', async () => {
  await openGallery([photo]);
  await openMenu('Photo, Velvet Static');

  await pressButton('Share');

  await screen.findByText('Shared to the event page.');
  expect(getUpdateBodies()).toEqual([{ ids: [photo.id], visibility: 'public' }]);
});

it('shares only the private items of a selection', async () => {
  await openGallery([photo, sharedPhoto]);
  await selectAll();

  await pressButton('Share');

  expect(getUpdateBodies()).toEqual([{ ids: [photo.id], visibility: 'public' }]);
});

it('unshares only the shared items of a selection', async () => {
  await openGallery([photo, sharedPhoto]);
  await selectAll();

  await pressButton('Unshare');

  expect(getUpdateBodies()).toEqual([{ ids: [sharedPhoto.id], visibility: 'private' }]);
});

it('disables Share, with the reason, while an Unmatched item is selected', async () => {
  await openGallery([photo, unmatchedPhoto]);

  await selectAll();

  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  expect(screen.getByText(/^Choose an event first/)).toBeOnTheScreen();
});

it('keeps the selection when sharing fails', async () => {
  await openGallery([photo]);
  fakeApi.reject('POST /media/batch-update', 503, 'service_unavailable', 'Houselights is busy.');
  await selectAll();

  await pressButton('Share');

  await screen.findByText('Houselights is busy.');
  expect(screen.getByRole('checkbox')).toBeChecked();
});

it('deletes the selection after confirmation', async () => {
  await openGallery([photo, unmatchedPhoto]);
  await selectAll();
  await pressButton('Delete');

  await answerDialog('Delete');

  const [request] = fakeApi.getRequests('POST /media/batch-delete');
  expect(request?.body).toEqual({ ids: [photo.id, unmatchedPhoto.id] });
});

it('deletes nothing when the confirmation is cancelled', async () => {
  await openGallery([photo]);
  await selectAll();
  await pressButton('Delete');

  await answerDialog('Cancel');

  expect(fakeApi.getRequests('POST /media/batch-delete')).toEqual([]);
});

it('saves the original to the phone', async () => {
  await openGallery([photo]);
  await selectAll();

  await pressButton('Save original to phone');

  await screen.findByText('Saved to your phone.');
  expect(useFakeMediaLibraryStore.getState().savedFileNames).toEqual([photo.fileName]);
});

it('names the missing permission when the original cannot be saved', async () => {
  useFakeMediaLibraryStore.setState({ access: 'denied' });
  await openGallery([photo]);
  await selectAll();

  await pressButton('Save original to phone');

  expect(await screen.findByText(/^Allow Houselights to add photos/)).toBeOnTheScreen();
});

describe('choosing an event', () => {
  async function openAssignSheet(item: GalleryItem) {
    fakeApi.respond(`GET /media/${item.id}`, item);
    fakeApi.respond(`GET /media/${item.id}/suggested-events`, createPage([otherEvent]));
    fakeApi.respond('POST /media/batch-update', { items: [] });
    await renderApp({ url: `/assign-media?ids=${item.id}`, session: memberSession });
  }

  it('opens the sheet for the only Unmatched item', async () => {
    await openGallery([unmatchedPhoto]);

    await pressButton('Choose event');

    expect(screen).toHavePathnameWithParams(`/assign-media?ids=${unmatchedPhoto.id}`);
  });

  it('assigns the item to a suggested event', async () => {
    await openAssignSheet(unmatchedPhoto);

    await pressButton(/^Juno Park/);

    expect(getUpdateBodies()).toEqual([{ ids: [unmatchedPhoto.id], eventId: otherEvent.id }]);
  });

  it('lists an event once when both the Catalogue and the archive match the search', async () => {
    const foundEvent = createEvent({ id: 'event-3', title: 'Glass Harbour' });
    fakeApi.respond('GET /catalogue', createPage([{ event: foundEvent }]));
    fakeApi.respond('GET /search/events', createPage([foundEvent]));
    await openAssignSheet(unmatchedPhoto);

    await user.type(await screen.findByLabelText('Search events'), 'glass');

    expect(await screen.findAllByText('Glass Harbour')).toHaveLength(1);
  });

  it('makes a matched item Unmatched', async () => {
    await openAssignSheet(photo);

    await pressButton('Mark as Unmatched');

    expect(getUpdateBodies()).toEqual([{ ids: [photo.id], eventId: null }]);
  });

  it('shows a refusal inside the sheet', async () => {
    await openAssignSheet(unmatchedPhoto);
    fakeApi.reject('POST /media/batch-update', 404, 'not_found', 'We couldn’t find that event.');

    await pressButton(/^Juno Park/);

    expect(await screen.findByRole('alert')).toHaveTextContent('We couldn’t find that event.');
  });
});
