import { View } from 'react-native';

export function aLocalPhoto(fields = {}) {
  return {
    uri: 'picked://sunset.jpg',
    name: 'sunset.jpg',
    mime: 'image/jpeg',
    size_bytes: 2048,
    width: 1200,
    height: 800,
    ...fields,
  };
}

/** Pickers that pick nothing until a test says what, and files that are only their addresses. */
export function mediaStandIns() {
  return {
    pickers: {
      camera: jest.fn(async () => []),
      gallery: jest.fn(async () => []),
      documents: jest.fn(async () => []),
    },
    files: {
      keep: async file => ({ ...file, uri: file.uri.replace('picked:', 'kept:') }),
      discard: jest.fn(async () => {}),
      toForm: jest.fn(async () => new FormData()),
      download: jest.fn(async ({ id, name }) => `downloaded://${id}/${name}`),
      forgetDownloads: jest.fn(async () => {}),
      share: jest.fn(async () => {}),
      eraseAll: jest.fn(async () => {}),
    },
    Video: ({ ref: _ref, ...props }) => <View testID="video" {...props} />,
  };
}
