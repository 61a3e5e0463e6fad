import Constants from 'expo-constants';
import { start } from '@/bootstrap/start';
import { phoneServices } from '@/platform/phoneServices';
import { standInServices, standInUrlOn } from '../standInServices';

const bundler = new URL(`http://${Constants.expoConfig?.hostUri}`);

start({
  ...phoneServices,
  ...standInServices(standInUrlOn(bundler.hostname), phoneServices.hosts),
});
