import type { SmsGateway } from '../config/smsSettings';

const TIMEOUT_MS = 10_000;

const ENCODINGS = {
  json: { type: 'application/json', encode: (json: string) => json },
  form: {
    type: 'application/x-www-form-urlencoded',
    encode: (json: string) => new URLSearchParams(JSON.parse(json) as Record<string, string>),
  },
};

interface Text {
  to: string;
  text: string;
  /** For a gateway that holds the registered wording itself. */
  code: string;
}

export interface Sms {
  send(sms: Text): Promise<void>;
}

export function createGatewaySms(gateway: SmsGateway): Sms {
  const { type, encode } = ENCODINGS[gateway.SMS_GATEWAY_ENCODING];
  const [header = '', scheme = ''] = gateway.SMS_GATEWAY_HEADER.replace('{token}', '').split(':');

  return {
    async send(sms) {
      const response = await fetch(gateway.SMS_GATEWAY_URL, {
        method: 'POST',
        headers: { [header]: scheme + gateway.SMS_GATEWAY_TOKEN, 'Content-Type': type },
        body: encode(fillIn(gateway.SMS_GATEWAY_BODY, sms)),
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      // The answer may quote the number, so it stays out of the error and the log.
      const answer = await response.text();

      if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}`);
      if (!answer.includes(gateway.SMS_GATEWAY_SUCCESS)) {
        throw new Error("The SMS gateway's answer lacks SMS_GATEWAY_SUCCESS");
      }
    },
  };
}

/** Each placeholder stands inside a JSON string, so its value is escaped for one. */
function fillIn(json: string, sms: Text): string {
  const values = { ...sms, digits: sms.to.replace('+', '') };

  return json.replace(/{(to|digits|text|code)}/g, (_placeholder, name: keyof typeof values) =>
    JSON.stringify(values[name]).slice(1, -1),
  );
}
