// Import this first. It replaces only the native modules, so the adapters run against the
// libraries' own JavaScript. expo-file-system brings its own mock, an in-memory file system.

export const mockSharing = { shareAsync: jest.fn() };
export const mockDocumentPicker = { getDocumentAsync: jest.fn() };
export const mockPickImage = jest.fn();
export const mockContext = { resize: jest.fn(), renderAsync: jest.fn(), release: jest.fn() };

Object.assign(globalThis.expo.modules, {
  ExpoSharing: mockSharing,
  ExpoDocumentPicker: mockDocumentPicker,
  ExponentImagePicker: { launchImageLibraryAsync: mockPickImage },
  ExpoImageManipulator: { manipulate: () => mockContext },
});
