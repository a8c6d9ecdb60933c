import { screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { Linking } from 'react-native';

import { launchApp, press } from '@/test/setup/launch-app';

async function openSupport(regionCode) {
  jest.mocked(useLocales).mockReturnValue([{ regionCode }]);
  await launchApp();
  await press('Settings');
  await press('Get support');
}

it("calls the crisis line of the phone's region", async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await openSupport('GB');

  await press(/^Call 116 123/);

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:116123');
});

it('names the number when the device cannot place calls', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('no handler'));
  await openSupport('US');

  await press(/^Call 988/);

  expect(await screen.findByText(/use another phone to reach 988/)).toBeOnTheScreen();
});

it('lets a user in an unknown region pick a country', async () => {
  await openSupport('BR');
  await press(/^Find a crisis line/);

  await press(/^New Zealand/);

  expect(await screen.findByText('Call 1737')).toBeOnTheScreen();
});
