import type { Notice, NoticePress, Notifications } from '@shared/device/notifications';

/** A notification shade that opens over the phone, in the page's `#shade` popover. */
export function createShade(): Notifications {
  const scheduled = new Map<string, { notice: Notice; at: number }>();
  let notices: Notice[] = [];
  let handler: ((press: NoticePress) => Promise<void>) | undefined;

  function button(notice: Notice, action: NoticePress['action'], label: string): HTMLElement {
    return Object.assign(document.createElement('button'), {
      textContent: label,
      className: action,
      onclick() {
        document.getElementById('shade')?.hidePopover();
        void shade.dismiss(notice);
        void handler?.({ ...notice, action, text: (action === 'reply' && prompt(label)) || '' });
      },
    });
  }

  function buttonsOf(notice: Notice): HTMLElement[] {
    const others = notice.buttons?.map(({ action, label }) => button(notice, action, label));

    return [button(notice, 'open', `${notice.title}\n${notice.body}`), ...(others ?? [])];
  }

  function draw(next: Notice[]): void {
    notices = next;
    document.getElementById('shade')?.replaceChildren(...notices.flatMap(buttonsOf));
  }

  const shade: Notifications = {
    createChannels: async () => undefined,
    requestPermission: async () => undefined,
    isAllowed: async () => true,
    listShown: async () => notices,
    dismiss: async ({ kind, id }) =>
      draw(notices.filter(one => one.kind !== kind || one.id !== id)),
    async show(notice) {
      await shade.dismiss(notice);
      draw([notice, ...notices]);
    },
    schedule: async (key, notice, at) => void scheduled.set(key, { notice, at }),
    listScheduled: async () => [...scheduled.keys()],
    unschedule: async key => void scheduled.delete(key),
    async clear() {
      scheduled.clear();
      draw([]);
    },
    onPress: next => void (handler = next),
  };

  setInterval(() => {
    for (const [key, { notice, at }] of scheduled) {
      if (at <= Date.now() && scheduled.delete(key)) void shade.show(notice);
    }
  }, 1000);

  return shade;
}
