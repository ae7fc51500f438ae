import { range } from 'es-toolkit';
import sharp, { type Sharp } from 'sharp';

type Land = (colour: string, top: number, turn: number) => string;

interface Scene {
  sky: [top: string, bottom: string];
  sun: string;
  land: Land;
  /** From the horizon to the foreground. */
  layers: string[];
}

const SIDE = 1000;

function ridge(colour: string, heightAt: (x: number) => number): string {
  const points = range(0, SIDE + 1, 5).map(x => `${x},${heightAt(x)}`);

  return `<polygon fill="${colour}" points="0,${SIDE} ${points.join(' ')} ${SIDE},${SIDE}"/>`;
}

const hills: Land = (colour, top) =>
  ridge(colour, x => top + 45 * Math.sin(x / 110 + top) + 15 * Math.sin(x / 47));

const sea: Land = (colour, top, turn) =>
  ridge(colour, x => top + 9 * Math.sin(x / 30 + top + turn));

const city: Land = (colour, top) =>
  ridge(colour, x => top + 80 * Math.sin(Math.floor((x + top) / 60) ** 2));

const SCENES = {
  sunrise: {
    sky: ['#3f4f9e', '#ffb68a'],
    sun: '#ffe8b8',
    land: hills,
    layers: ['#a8577d', '#7a3b68', '#2d1636'],
  },
  tea: {
    sky: ['#7cc4f2', '#eaf7e1'],
    sun: '#fffbe0',
    land: hills,
    layers: ['#8fcb9b', '#46996a', '#1d5c45'],
  },
  beach: {
    sky: ['#ff7aa8', '#ffd98a'],
    sun: '#fff4d6',
    land: sea,
    layers: ['#39b5c4', '#1f86a8', '#14527a'],
  },
  skyline: {
    sky: ['#0f1440', '#8a4a96'],
    sun: '#f3f0ff',
    land: city,
    layers: ['#4b3278', '#2c1f54', '#150f2e'],
  },
} satisfies Record<string, Scene>;

export type SceneName = keyof typeof SCENES;

/** Draws a landscape. As `phase` runs from 0 to 1, it moves once through a loop. */
export function drawScene(name: SceneName, width: number, height: number, phase = 0): Sharp {
  const { sky, sun, land, layers } = SCENES[name];
  const turn = phase * 2 * Math.PI;

  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      viewBox="0 0 ${SIDE} ${SIDE}" preserveAspectRatio="xMidYMid slice">
      <linearGradient id="sky" x2="0" y2="0.7">
        <stop stop-color="${sky[0]}"/><stop offset="1" stop-color="${sky[1]}"/>
      </linearGradient>
      <rect width="${SIDE}" height="${SIDE}" fill="url(#sky)"/>
      <circle cx="570" cy="${440 + 50 * Math.cos(turn)}" r="80" fill="${sun}"/>
      ${layers.map((colour, index) => land(colour, 580 + index * 100, turn)).join('')}
    </svg>`;

  return sharp(Buffer.from(svg.trim()));
}
