import * as z from 'zod';

/** Every refusal, with its HTTP status and its English wording. */
export const ERRORS = {
  invalid_input: { status: 400, message: "That doesn't look right. Check it and try again." },
  invalid_characters: { status: 400, message: "That text has a character we can't save." },
  malformed_request: { status: 400, message: "The request couldn't be read." },
  unauthorized: { status: 401, message: 'Sign in to continue.' },
  not_found: { status: 404, message: "We couldn't find that." },
  request_too_large: { status: 413, message: 'The request is too large.' },
  update_required: { status: 426, message: 'Update Tapri to continue.' },
  rate_limited: { status: 429, message: "That's a lot at once. Try again in a while." },
  internal_error: { status: 500, message: 'Something went wrong. Try again.' },

  invalid_phone: { status: 400, message: 'Enter a valid mobile number.' },
  invalid_email: { status: 400, message: 'Enter a valid email address.' },
  invalid_code: { status: 400, message: 'Enter the 6-digit code.' },
  wrong_code: { status: 400, message: "That code isn't right. Try again." },
  code_expired: { status: 400, message: 'That code has expired. Ask for a new one.' },
  identifier_locked: { status: 429, message: 'Too many wrong codes. Try again in 10 minutes.' },
  code_not_sent: { status: 502, message: "We couldn't send your code. Try again." },
  sms_country: {
    status: 400,
    message: "We can't text numbers in that country. Use email instead.",
  },
  sms_limit: { status: 429, message: "That's too many texts for one day. Try again tomorrow." },
  sms_unavailable: { status: 503, message: "We can't send more texts today. Try again tomorrow." },

  invalid_name: { status: 400, message: 'Use 1 to 40 characters.' },
  invalid_handle: { status: 400, message: 'Use 3 to 20 letters, digits, dots or underscores.' },
  invalid_bio: { status: 400, message: 'Keep it to 120 characters.' },
  handle_unreadable: { status: 400, message: 'Include a letter or a digit.' },
  invalid_birth_date: { status: 400, message: 'Pick your birth date.' },
  too_young: { status: 400, message: 'You must be 13 or older to join.' },
  profile_required: { status: 403, message: 'Set up your profile first.' },
  handle_taken: { status: 409, message: 'That handle is taken.' },
  profile_exists: { status: 409, message: 'You already have a profile.' },
  reserved_name: {
    status: 400,
    message: 'That could be mistaken for Tapri or its team. Pick another.',
  },
  birth_date_fixed: { status: 403, message: 'To correct your birth date, write to us from Help.' },

  suspended: { status: 403, message: 'Your account is suspended.' },
  identifier_banned: {
    status: 403,
    message: "That number or email belongs to a suspended account, and can't be used.",
  },
  nothing_to_hide: { status: 400, message: 'Only a post, comment or message can be hidden.' },
  already_appealed: { status: 409, message: "You've already appealed this." },
  already_decided: { status: 409, message: 'That has already been decided.' },

  not_yourself: { status: 400, message: 'Pick someone other than yourself.' },
  not_friends: { status: 403, message: 'You can only do that with a friend.' },
  too_many_friends: {
    status: 409,
    message: 'You can have 1,000 friends, counting requests you sent.',
  },
  member_unavailable: { status: 403, message: "This person isn't available." },

  file_missing: { status: 400, message: 'Choose a file to send.' },
  not_a_photo: { status: 400, message: "That file isn't a photo we can use." },
  file_too_large: { status: 413, message: 'File too large' },
  upload_failed: { status: 500, message: "The upload didn't finish." },
  storage_full: { status: 409, message: 'Your files fill your 20 GB. Delete some to send more.' },
  not_saved: { status: 507, message: "That couldn't be saved. Free some space on your phone." },
  storage_unavailable: { status: 503, message: "We can't store files right now. Try again later." },
  location_not_removable: {
    status: 422,
    message: "This file holds a location that we can't remove, so it can't be shared.",
  },
  wrong_part: { status: 409, message: "That part doesn't fit the upload." },
  parts_missing: { status: 409, message: "Some of the upload hasn't arrived." },
  not_converted: {
    status: 422,
    message:
      "Your phone couldn't make this smaller. Free some space and retry. If it fails again, it goes at full size.",
  },
  invalid_range: { status: 416, message: 'The file has no such part.' },

  empty_post: { status: 400, message: 'Write something or add a photo.' },
  text_too_long: { status: 400, message: 'Keep it to 2,200 characters.' },
  too_many_photos: { status: 400, message: 'A Moment holds up to 10 photos.' },
  one_file_needed: { status: 400, message: 'An Update or a clip needs exactly one file.' },
  not_a_video: { status: 400, message: "That file isn't a video we can use." },
  not_a_photo_or_video: { status: 400, message: "That file isn't a photo or video we can use." },
  update_too_long: { status: 400, message: 'An Update can be up to 30 seconds long.' },
  clip_too_long: { status: 400, message: 'A clip can be up to 60 seconds long.' },
  too_many_mentions: { status: 400, message: 'Mention up to 20 people at a time.' },
  withdrawn: { status: 409, message: 'That was cancelled before it arrived.' },
  invalid_reason: { status: 400, message: 'Give a reason of up to 500 characters.' },

  empty_message: { status: 400, message: 'Write something first.' },
  message_too_long: { status: 400, message: 'A message holds up to 4,096 characters.' },
  not_your_message: { status: 403, message: 'You can only do that to your own messages.' },
  edit_window_closed: { status: 403, message: 'A message can be edited for 15 minutes.' },
  delete_window_closed: {
    status: 403,
    message: 'A message can be deleted for everyone for 24 hours.',
  },
  message_deleted: { status: 409, message: 'That message has been deleted.' },
  already_sent: { status: 409, message: 'That message was already sent.' },
  not_forwardable: { status: 400, message: "That message can't be forwarded." },
  forward_not_editable: { status: 403, message: "A forwarded message can't be edited." },

  invalid_amount: { status: 400, message: 'Enter ₹1 to ₹1,00,000, such as 250 or 249.50.' },
  invalid_split_title: { status: 400, message: "Say what it's for, in up to 50 characters." },
  invalid_upi_id: { status: 400, message: 'Enter a UPI ID, such as name@bank.' },
  no_share: { status: 403, message: 'You have no share to pay in that.' },
  not_in_chat: { status: 409, message: "Someone in this split isn't in the chat." },
  not_your_upi_id: { status: 400, message: "A bill that someone else paid can't carry a UPI ID." },
  not_your_payment: { status: 403, message: 'Only the payer or the payee can record a payment.' },
  not_yours_to_cancel: { status: 403, message: 'Ask whoever added or paid it to cancel it.' },
  not_owed: { status: 409, message: "They don't owe you that much now." },
  already_reminded: { status: 409, message: 'You can remind someone once a day.' },

  invalid_question: { status: 400, message: 'Ask a question of up to 200 characters.' },
  invalid_option: { status: 400, message: 'Use 1 to 100 characters for an option.' },
  invalid_option_count: { status: 400, message: 'Give 2 to 12 options.' },
  repeated_option: { status: 400, message: 'Two options say the same thing.' },
  not_an_emoji: { status: 400, message: 'Pick one emoji.' },
  invalid_choice: { status: 400, message: "That isn't one of the answers." },
  nothing_to_close: { status: 400, message: 'Only a poll or a plan can be closed.' },
  poll_closed: { status: 409, message: 'That poll is closed.' },
  invalid_plan_title: { status: 400, message: 'Say what the plan is, in up to 80 characters.' },
  invalid_plan_time: { status: 400, message: 'Pick a time between now and a year ahead.' },
  invalid_place_name: { status: 400, message: 'Name the place in up to 100 characters.' },
  plan_over: { status: 409, message: 'That plan is over.' },

  not_a_group: { status: 400, message: 'That only works in a group.' },
  admins_only: { status: 403, message: 'Only a group admin can do that.' },
  group_full: { status: 409, message: 'A group holds up to 32 people.' },
  description_too_long: { status: 400, message: 'Keep it to 500 characters.' },
  too_many_waiting: { status: 409, message: 'Too many people are waiting to join. Try later.' },

  call_ended: { status: 409, message: 'This call has ended.' },
  call_full: { status: 409, message: 'Call is full' },
  call_unavailable: { status: 403, message: "You can't join this call right now." },
  blocked_in_call: { status: 409, message: 'Someone you blocked is in this call.' },
  already_in_call: { status: 409, message: "You're already in a call." },
  nobody_to_call: { status: 409, message: "There's nobody here to call." },

  same_place: { status: 400, message: 'Pickup and drop are the same place.' },
  outside_india: { status: 400, message: 'We compare rides only within India.' },
  trip_too_long: { status: 400, message: "That's too far. We compare rides of up to 100 km." },
  unlikely_fare: { status: 400, message: "That doesn't look like this trip's fare. Check it." },
  no_quotes: { status: 503, message: 'No quotes right now, try again' },

  weather_unavailable: { status: 503, message: "There's no forecast right now. Try again soon." },
  weather_not_set_up: { status: 503, message: "Weather isn't set up on this server." },

  invalid_sleep: { status: 400, message: 'Enter 0 to 24 hours, in half hours such as 7.5.' },
  invalid_mood: { status: 400, message: 'Pick one of the five moods.' },
  invalid_energy: { status: 400, message: 'Pick your energy, from 1 to 5.' },
  invalid_water: { status: 400, message: 'Enter 0 to 30 whole glasses.' },
  invalid_date: { status: 400, message: 'Pick a valid date.' },
  future_date: { status: 400, message: "That day hasn't come yet." },
  end_before_start: { status: 400, message: "The end can't be before the start." },
  invalid_symptom: { status: 400, message: 'Use 1 to 80 characters for a symptom.' },
  too_many_symptoms: { status: 400, message: 'Pick up to 20 symptoms.' },
  cycle_tracking_off: { status: 403, message: 'Turn on cycle tracking first.' },
  period_overlaps: { status: 409, message: "Those days overlap a period you've logged." },
  health_data_cleared: {
    status: 409,
    message: 'Your health data was deleted after this check-in.',
  },
} as const;

export type ErrorCode = keyof typeof ERRORS;

export function isErrorCode(word: unknown): word is ErrorCode {
  return typeof word === 'string' && Object.hasOwn(ERRORS, word);
}

// A newer server may use a code that this build of the app has not heard of.
const errorCodeSchema = z.string().transform(code => (isErrorCode(code) ? code : 'invalid_input'));

export const failureSchema = z.object({
  error: z.object({
    code: errorCodeSchema,
    message: z.string(),
    fields: z.record(z.string(), errorCodeSchema).optional(),
    retry_after_s: z.number().optional(),
  }),
});

export type Failure = z.infer<typeof failureSchema>;
export type FieldErrors = Record<string, ErrorCode>;

/** Names the code that a failed zod check reports, so that each side can word it. */
export function refuseAs(code: ErrorCode): { error: ErrorCode } {
  return { error: code };
}
