import { Platform } from 'react-native';

// `require` keeps the other platform's modules from being evaluated.
if (Platform.OS === 'web') {
  require('./preview');
} else {
  require('./phone');
}
