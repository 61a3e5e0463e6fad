import '@expo/metro-runtime';
import { start } from '@/bootstrap/start';
import { discardFileCopies } from '@/platform/files';
import { phoneServices } from '@/platform/phoneServices';

start(phoneServices);
void discardFileCopies();
