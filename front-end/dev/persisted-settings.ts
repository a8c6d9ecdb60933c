import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { createFakeSettings } from './fakes/fake-settings';

const STORAGE_KEY = 'fakeSettings';

const storage = Platform.OS === 'web' ? localStorage : SecureStore;

/** The fakes' settings, which survive a reload so that the moved clock stays where it is. */
export const fakeSettings = createFakeSettings(JSON.parse(storage.getItem(STORAGE_KEY) ?? '{}'));

fakeSettings.subscribe((state) => storage.setItem(STORAGE_KEY, JSON.stringify(state)));
