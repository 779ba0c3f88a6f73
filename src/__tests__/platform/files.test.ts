import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { toFilePath, toFileUri } from '../../platform/native/files';

jest.mock('react-native-blob-util', () => ({ fs: { dirs: {} } }));

it('finds an unsent photo after an iOS update has moved the container', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  BlobUtil.fs.dirs.DocumentDir = '/containers/old/Documents';
  const storedUri = toFileUri('/containers/old/Documents/unsent-photos/1.jpg');

  BlobUtil.fs.dirs.DocumentDir = '/containers/new/Documents';

  expect(toFilePath(storedUri)).toBe('/containers/new/Documents/unsent-photos/1.jpg');
});

it('uses a file URI on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  BlobUtil.fs.dirs.DocumentDir = '/data/files';

  expect(toFileUri('/data/files/unsent-photos/1.jpg')).toBe('file:///data/files/unsent-photos/1.jpg');
});
