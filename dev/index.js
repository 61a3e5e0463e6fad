import '@expo/metro-runtime';
import { Platform } from 'react-native';

// Not imports, because each side loads modules that do not work on the other.
if (Platform.OS === 'web') require('./browser/main');
else require('./phone/main');
