export const activityEn = {
  title: 'Activity',
  empty: 'All quiet for now',
  emptyHint: 'Likes, comments, mentions and new friends show up here.',
  new: 'New · {{when}}',
  people_zero: '{{name}}',
  people_one: '{{name}} and 1 other',
  people_other: '{{name}} and {{count}} others',
  rows: {
    like: '{{people}} liked your {{post}}',
    comment: '{{people}} commented on your {{post}}',
    reply: '{{people}} replied to you',
    mention: '{{people}} mentioned you',
    friend: '{{people}} is now your friend',
  },
  notice: {
    like: '{{people}} liked what you posted',
    comment: '{{people}} commented',
    mention: '{{people}} mentioned you',
    friend: '{{people}} accepted your friend request',
  },
};
