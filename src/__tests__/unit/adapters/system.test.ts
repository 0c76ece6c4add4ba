import * as Sharing from 'expo-sharing';
import { Alert, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { deviceDialogs, deviceSystem } from '@/services/adapters/system';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const request = { title: 'Delete?', message: 'This is final.', confirmLabel: 'Delete' };

it.each([
  ['Delete', true],
  ['Cancel', false],
])('resolves a dialog answered with %s to %s', async (label, expected) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) =>
      buttons.find(({ text }) => text === label).onPress(),
    );

  expect(await deviceDialogs.confirm(request)).toBe(expected);
});

it('resolves a dismissed dialog to false', async () => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, _buttons, options) => options.onDismiss());

  expect(await deviceDialogs.confirm(request)).toBe(false);
});

it('shares the URL of a link exactly once', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await deviceSystem.shareLink({ title: 'Juno Park', url: 'https://houselights.test/1' });

  expect(JSON.stringify(share.mock.lastCall).match(/houselights\.test/g)).toHaveLength(1);
});

it.each(['/tmp/card.png', 'file:///tmp/card.png'])(
  'shares the capture %s as a file URL',
  async (uri) => {
    jest.mocked(captureRef).mockResolvedValue(uri);

    await deviceSystem.shareViewAsImage({});

    expect(jest.mocked(Sharing.shareAsync).mock.lastCall[0]).toBe('file:///tmp/card.png');
  },
);
