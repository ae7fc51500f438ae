import type { OperatorSettings } from '../../src/config/settings';

export const SAMPLE_OPERATOR: OperatorSettings = {
  OPERATOR_NAME: 'Example Apps Private Limited',
  OPERATOR_ADDRESS: '1 Example Road, Pune 411001',
  SUPPORT_EMAIL: 'help@tapri.example',
  GRIEVANCE_OFFICER: 'Nisha Rao',
  GRIEVANCE_EMAIL: 'grievance@tapri.example',
  PLAY_STORE_URL: 'https://play.example/tapri',
  APP_STORE_URL: 'https://apps.example/tapri',
};
