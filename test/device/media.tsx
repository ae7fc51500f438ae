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
  const held = new Map();
  const hold = ({ id, name }) => {
    held.set(`${id}/${name}`, { id, bytes: 1024, usedAt: Date.now() });
    return `downloaded://${id}/${name}`;
  };
  const smaller = async ({ name }) => ({ uri: `picked://small-${name}`, size_bytes: 1024 });

  return {
    pickers: {
      camera: jest.fn(async () => []),
      gallery: jest.fn(async () => []),
      documents: jest.fn(async () => []),
    },
    files: {
      keep: async file => ({ ...file, uri: file.uri.replace('picked:', 'kept:') }),
      discard: jest.fn(async () => {}),
      discardAllKept: async () => {},
      toForm: jest.fn(async () => new FormData()),
      download: jest.fn(async place => hold(place)),
      findDownload: async place => (held.has(`${place.id}/${place.name}`) ? hold(place) : null),
      copyToDownloads: async (_file, place) => void hold(place),
      listDownloads: jest.fn(async () => [...held.values()]),
      forgetDownloads: jest.fn(async id =>
        held.forEach((file, key) => file.id === id && held.delete(key)),
      ),
      open: jest.fn(async () => {}),
      saveToGallery: jest.fn(async () => {}),
      share: jest.fn(async () => {}),
      eraseAll: jest.fn(async () => {}),
    },
    shrinker: {
      photo: jest.fn(smaller),
      video: jest.fn(smaller),
      poster: jest.fn(async () => ({ uri: 'picked://poster.jpg', mime: 'image/jpeg' })),
    },
    Video: ({ ref: _ref, ...props }) => <View testID="video" {...props} />,
  };
}
