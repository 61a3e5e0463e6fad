import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { randomUUID } from 'expo-crypto';
import type { Services } from '@/bootstrap/services';
import { build } from './build';
import { presence } from './presence';
import { sqlite } from './sqlite';
import { systemClock } from './systemClock';

/** The services that work wherever Expo runs. */
export const portableServices = {
  version: build.version,
  http: axios.create(),
  clock: systemClock,
  sqlite,
  preferences: AsyncStorage,
  randomUuid: randomUUID,
  presence,
} satisfies Partial<Services>;
