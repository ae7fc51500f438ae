export const placeCardsEn = {
  sent: 'Sent a place',
  start: 'Place or my location',
  new: 'Send a place',
  preview: 'What they will get',
  note: "Only this name and point are sent, once. Tapri doesn't follow you.",
  change: 'Pick another place',
  send: 'Send place',
  map: 'Open in Maps',
  rides: 'Compare rides',
};
