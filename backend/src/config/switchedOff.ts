import type { Settings } from './settings';

interface Gap {
  setting: keyof Settings;
  cost: string;
}

const GAPS: Gap[] = [
  {
    setting: 'TURN_URLS',
    cost: 'There is no relay, so many calls over mobile data will not connect.',
  },
  { setting: 'OPEN_METEO_URL', cost: 'Weather has no forecasts.' },
  { setting: 'SMS_DAILY_BUDGET', cost: 'No texts go, so nobody can sign in with a number.' },
  { setting: 'OPERATOR_NAME', cost: 'The terms and the privacy policy do not say whose they are.' },
  { setting: 'OPERATOR_ADDRESS', cost: 'The public pages give no postal address.' },
  { setting: 'SUPPORT_EMAIL', cost: 'Members have nobody to write to, which both stores require.' },
  {
    setting: 'GRIEVANCE_OFFICER',
    cost: "No grievance officer is named, as India's IT Rules require.",
  },
  { setting: 'GRIEVANCE_EMAIL', cost: 'Complaints and child-safety reports have no address.' },
  {
    setting: 'PLAY_STORE_URL',
    cost: 'Invites and the landing page cannot lead to the Android app.',
  },
  {
    setting: 'APP_STORE_URL',
    cost: "Invites and an iPhone's Update screen cannot lead to the app.",
  },
  { setting: 'METRICS_PORT', cost: 'Only the log shows failures and the SMS budget running out.' },
];

/** What the server can start without, and what that costs. */
export function whatIsSwitchedOff(settings: Settings): Gap[] {
  return GAPS.filter(({ setting }) => !settings[setting]);
}
