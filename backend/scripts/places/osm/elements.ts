import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import type { Point } from '@tapri/contract';
import { compact } from 'es-toolkit';

import { Parser } from './parser';

export type Tags = Partial<Record<string, string>>;

type Element = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: string; ref: number }[] }
);

export interface Feature extends Point {
  tags: Tags;
}

/**
 * The wanted nodes, ways and relations, each at its centre. A relation names its ways and a way its
 * nodes, so the file is read three times rather than held in memory.
 */
export async function readFeatures(
  file: string,
  isWanted: (tags: Tags) => boolean,
): Promise<Feature[]> {
  const wanted: Element[] = [];
  await forEachElement(file, true, element => {
    if (element.tags && isWanted(element.tags)) wanted.push(element);
  });

  const wayIds = new Set(wanted.flatMap(element => membersOf(element, 'way')));
  const nodesByWay = new Map<number, number[]>();
  await forEachElement(file, false, element => {
    if (element.type === 'way' && wayIds.has(element.id)) nodesByWay.set(element.id, element.refs);
  });

  function nodesOf(element: Element): number[] {
    if (element.type === 'node') return [element.id];
    if (element.type === 'way') return element.refs;

    const ofWays = membersOf(element, 'way').flatMap(id => nodesByWay.get(id) ?? []);
    return [...membersOf(element, 'node'), ...ofWays];
  }

  const nodeIds = new Set(wanted.flatMap(nodesOf));
  const points = new Map<number, Point>();
  await forEachElement(file, false, element => {
    if (element.type !== 'node' || !nodeIds.has(element.id)) return;

    points.set(element.id, { lat: element.lat, lng: element.lon });
  });

  return wanted.flatMap(element => {
    // An extract cuts off what lies beyond its edge.
    const outline = compact(nodesOf(element).map(id => points.get(id)));

    return outline.length > 0 ? { ...centreOf(outline), tags: element.tags ?? {} } : [];
  });
}

function membersOf(element: Element, type: Element['type']): number[] {
  if (element.type !== 'relation') return [];

  return element.members.filter(member => member.type === type).map(member => member.ref);
}

function centreOf(outline: Point[]): Point {
  const middleOf = (values: number[]): number => (Math.min(...values) + Math.max(...values)) / 2;

  return {
    lat: middleOf(outline.map(({ lat }) => lat)),
    lng: middleOf(outline.map(({ lng }) => lng)),
  };
}

async function forEachElement(
  file: string,
  withTags: boolean,
  visit: (element: Element) => void,
): Promise<void> {
  await pipeline(
    createReadStream(file),
    new Parser({ withTags }),
    async (blocks: AsyncIterable<Element[]>) => {
      for await (const block of blocks) block.forEach(visit);
    },
  );
}
