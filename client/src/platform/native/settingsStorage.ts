import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SettingsStorage } from '../device';

export const settingsStorage: SettingsStorage = AsyncStorage;
