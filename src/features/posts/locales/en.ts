export const postsEn = {
  kinds: { moment: 'Moment', update: 'Update', clip: 'Clip' },
  new: { moment: 'New Moment', update: 'New Update', clip: 'New clip' },
  audience: {
    moment: 'Only your friends can see this.',
    update: 'Your friends can see this for 24 hours.',
    clip: 'Only your friends can watch this.',
  },
  newPosts: 'New posts',
  none: 'Nothing here yet',
  noneHint: 'Posts are shared between friends.',

  justNow: 'Just now',
  minutesAgo: '{{count}} min ago',
  hoursAgo_one: '{{count}} h ago',
  hoursAgo_other: '{{count}} h ago',
  edited: '{{when}} · edited',

  caption: 'Add a caption',
  text: 'Text',
  chooseAnother: 'Choose another',
  post: 'Post',
  uploading: 'Uploading',

  more: 'More',
  edit: 'Edit',
  save: 'Save',
  delete: 'Delete',
  deleteTitle: {
    moment: 'Delete this Moment?',
    update: 'Delete this Update?',
    clip: 'Delete this clip?',
    comment: 'Delete this comment?',
  },
  deleteMessage: "It goes for everyone, and you can't bring it back.",

  like: 'Like',
  unlike: 'Unlike',
  likeCount_one: '1 like',
  likeCount_other: '{{count}} likes',
  likes: {
    open: 'See who liked',
    title: 'Likes',
    empty: 'No likes yet',
    hint: 'People who like this show up here.',
  },
  views: { title: 'Viewed by', empty: 'No views yet', hint: 'Only you can see who views this.' },

  commentCount_one: '1 comment',
  commentCount_other: '{{count}} comments',
  comments: {
    title: 'Comments',
    empty: 'No comments yet',
    hint: 'Be the first to say something.',
    add: 'Add a comment',
    menu: "{{name}}'s comment",
  },
  send: 'Send',

  play: 'Play',
  pause: 'Pause',
  unavailable: 'This post is unavailable',
  unavailableHint: "It's gone, or it isn't shared with you.",
};
