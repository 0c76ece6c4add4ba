import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import type { GalleryItem, PublicMediaItem } from '@/api/generated';
import { useFakeVideoPlayerStore } from '@dev/services/fakeVideoPlayer';
import { createPage, fakeApi } from '@test/fakeApi';
import { createGalleryItem, createPublicItem, videoFields } from '@test/fixtures/media';
import { answerDialog, memberSession, pressButton, renderApp } from '@test/renderApp';

const photo = createGalleryItem();
const video = createGalleryItem({ id: 'video-1', ...videoFields });
const unmatchedPhoto = createGalleryItem({ id: 'media-2', event: null });

async function openGalleryViewer(items: GalleryItem[], mediaId = items[0]?.id) {
  fakeApi.respond('GET /media', createPage(items));
  await renderApp({ url: `/viewer?list=gallery&mediaId=${mediaId}`, session: memberSession });
}

async function openEventViewer(item: PublicMediaItem, session = memberSession) {
  fakeApi.respond('GET /events/event-1/media', createPage([item]));
  await renderApp({ url: `/viewer?list=event&id=event-1&mediaId=${item.id}`, session });
}

function findCurrentItem(name: string | RegExp) {
  return screen.findByRole('slider', { name });
}

function getPlayer() {
  return useFakeVideoPlayerStore.getState().player;
}

it('opens at the pressed tile', async () => {
  fakeApi.respond('GET /media', createPage([photo, video]));
  await renderApp({ url: '/gallery', session: memberSession });

  await pressButton(/^Video,/);

  expect(await findCurrentItem(/^Video/)).toHaveAccessibilityValue({ text: '2 of 2' });
});

it('loads further pages to reach the requested item', async () => {
  fakeApi.respond('GET /media', ({ query }) =>
    query.cursor ? createPage([video]) : createPage([photo], 'page-2'),
  );

  await renderApp({ url: `/viewer?list=gallery&mediaId=${video.id}`, session: memberSession });

  expect(await findCurrentItem(/^Video/)).toBeOnTheScreen();
});

it('says so when the requested item is gone', async () => {
  await openGalleryViewer([photo], 'deleted-item');

  expect(await screen.findByText('This item isn’t available')).toBeOnTheScreen();
});

it('moves to the next item on the screen reader’s increment action', async () => {
  await openGalleryViewer([photo, video]);

  await fireEvent(await findCurrentItem(/^Photo/), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(await findCurrentItem(/^Video/)).toBeOnTheScreen();
});

it('shows the capture time in the time zone of the venue', async () => {
  await openGalleryViewer([photo]);

  expect(await screen.findByText('12 Dec 2025, 21:30')).toBeOnTheScreen();
});

it('disables Share on an Unmatched item and says why', async () => {
  await openGalleryViewer([unmatchedPhoto]);

  expect(await screen.findByRole('button', { name: 'Share' })).toBeDisabled();
  expect(screen.getByText(/^Choose an event first/)).toBeOnTheScreen();
});

it('tells the owner why an item is hidden', async () => {
  await openGalleryViewer([createGalleryItem({ visibility: 'hidden', hideReason: 'reported' })]);

  expect(await screen.findByText(/^Hidden from the event page after reports/)).toBeOnTheScreen();
});

it('lets the owner unshare a hidden item', async () => {
  await openGalleryViewer([createGalleryItem({ visibility: 'hidden', hideReason: 'reported' })]);

  await pressButton('Unshare');

  const [request] = fakeApi.getRequests('POST /media/batch-update');
  expect(request?.body).toEqual({ ids: [photo.id], visibility: 'private' });
});

it('offers Unshare once the item is shared', async () => {
  await openGalleryViewer([photo]);
  fakeApi.respond('POST /media/batch-update', { items: [] });
  fakeApi.respond('GET /media', createPage([createGalleryItem({ visibility: 'public' })]));

  await pressButton('Share');

  expect(await screen.findByRole('button', { name: 'Unshare' })).toBeOnTheScreen();
});

it('moves to the next item after a deletion', async () => {
  await openGalleryViewer([photo, video]);
  await pressButton('Delete');
  fakeApi.respond('POST /media/batch-delete');
  fakeApi.respond('GET /media', createPage([video]));

  await answerDialog('Delete');

  expect(await findCurrentItem(/^Video/)).toBeOnTheScreen();
});

it('closes after the last item is deleted', async () => {
  fakeApi.respond('GET /media', createPage([photo]));
  await renderApp({ url: '/gallery', session: memberSession });
  await pressButton(/^Photo/);
  await pressButton('Delete');
  fakeApi.respond('POST /media/batch-delete');
  fakeApi.respond('GET /media', createPage([]));

  await answerDialog('Delete');

  await waitFor(() => expect(screen).toHavePathname('/gallery'));
});

it('plays a private video with the member’s token', async () => {
  await openGalleryViewer([video]);

  await findCurrentItem(/^Video/);

  expect(getPlayer()).toMatchObject({
    url: video.videoUrl,
    headers: { Authorization: `Bearer ${memberSession.token}` },
    isActive: true,
  });
});

it('does not play a neighbouring video', async () => {
  await openGalleryViewer([photo, video]);

  await findCurrentItem(/^Photo/);

  expect(getPlayer()).toBeNull();
});

it('pauses a video while a sheet covers the viewer', async () => {
  await openGalleryViewer([video]);

  await pressButton('Change event');

  expect(getPlayer()?.isActive).toBe(false);
});

it('offers Retry when a video fails', async () => {
  await openGalleryViewer([video]);
  await findCurrentItem(/^Video/);

  await act(() => getPlayer()?.onError());

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('opens the report sheet for another member’s item', async () => {
  await openEventViewer(createPublicItem());

  await pressButton('Report');

  expect(screen).toHavePathname('/report');
});

it('offers Unshare instead of Report on the member’s own shared item', async () => {
  const owner = { id: memberSession.userId, displayName: 'Sam' };

  await openEventViewer(createPublicItem({ owner }));

  await screen.findByRole('button', { name: 'Unshare' });
  expect(screen.queryByRole('button', { name: 'Report' })).toBeNull();
});

it('opens other fans’ items from the same moment', async () => {
  fakeApi.respond(`GET /media/${photo.id}/concurrent`, createPage([createPublicItem()]));
  await openGalleryViewer([photo]);

  await pressButton('Same moment');

  expect(await findCurrentItem('Photo, by Noor')).toBeOnTheScreen();
});

it('says so when nobody else shared the same moment', async () => {
  fakeApi.respond(`GET /media/${photo.id}/concurrent`, createPage([]));
  await openGalleryViewer([photo]);

  await pressButton('Same moment');

  expect(await screen.findByText('No one else caught this moment')).toBeOnTheScreen();
});
