export const stickersEn = {
  sent: 'Sent a sticker',
  name: '{{emoji}} Sticker',
  tray: 'Stickers',
  fromPicture: 'Send a picture as a sticker',
  own: 'Your sticker {{number}}',
};
