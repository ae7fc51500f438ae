const TIMEOUT_MS = 10_000;

export interface Sms {
  send(sms: { to: string; text: string }): Promise<void>;
}

export function createGatewaySms({ url, token }: { url: string; token: string }): Sms {
  return {
    async send(sms) {
      const response = await fetch(url, {
        method: 'POST',
        headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
        body: JSON.stringify(sms),
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      await response.body?.cancel();

      if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}`);
    },
  };
}
