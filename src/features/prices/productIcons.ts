import type { IconName } from '@shared/components/Icon';

/** The first match wins, so an accessory comes before what it is for. */
const ICONS: [RegExp, IconName][] = [
  [/\b(earbud|earphone|headphone)s?\b/i, 'headphones'],
  [/\b(backpack|bag)s?\b/i, 'backpack'],
  [/\b(charger|power bank|cable)s?\b/i, 'battery-charging-full'],
  [/\b(smart)?watch\b/i, 'watch'],
  [/\blaptop\b/i, 'laptop'],
  [/\b(smart|i)?phone\b/i, 'smartphone'],
  [/\b(shoes|sneakers)\b/i, 'directions-run'],
  [/\b(shirt|jeans|kurta|jacket|dress)\b/i, 'checkroom'],
  [/\b(tea|chai|coffee|kettle)\b/i, 'local-cafe'],
];

/** An icon stands in for the store's photo, whose loading would tell the store who is looking. */
export function iconFor(title: string): IconName {
  return ICONS.find(([pattern]) => pattern.test(title))?.[1] ?? 'sell';
}
