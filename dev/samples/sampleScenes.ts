import type { DrawnPath } from '../../src/domain/Drawing';
import type { Scene } from '../../src/domain/Scene';
import { strokePath } from '../../src/features/ink';

export const logoScene: Scene = {
  width: 400,
  height: 400,
  images: [],
  labels: [],
  paths: [
    { d: 'M200 8L368 104V296L200 392L32 296V104z', fill: '#0f766e' },
    { d: 'M136 276V124L264 276V124', stroke: '#ffffff', width: 40, round: true },
  ],
};

const createRectangle = (
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
): DrawnPath => ({ d: `M${x} ${y}h${width}v${height}h${-width}z`, fill });

/** A drawn substitute for a site photo: a duct that runs into a beam. */
export const ductPhotoScene: Scene = {
  width: 1600,
  height: 1200,
  images: [],
  labels: [],
  paths: [
    createRectangle(0, 0, 1600, 1200, '#d6d3d1'),
    createRectangle(0, 0, 1600, 220, '#78716c'),
    ...[100, 400, 700, 1000, 1300].map(x => createRectangle(x, 220, 36, 980, '#bcb7b3')),
    ...[220, 720].map(x => createRectangle(x, 220, 12, 220, '#44403c')),
    createRectangle(0, 420, 1010, 340, '#94a3b8'),
    createRectangle(0, 420, 1010, 60, '#cbd5e1'),
    ...[320, 660, 990].map(x => createRectangle(x, 404, 22, 372, '#64748b')),
    { d: 'M1040 220h300v40h-126v300h126v40h-300v-40h126v-300h-126z', fill: '#7c2d12' },
    createRectangle(0, 900, 1600, 44, '#292524'),
  ],
};

/** A drawn substitute for a scanned shop drawing: a supply main with three branches. */
export const ductPlanScene: Scene = {
  width: 1200,
  height: 800,
  images: [],
  labels: [{ text: 'M-201 Rev B · Level 2 duct', x: 60, y: 700, size: 36, colour: '#0f172a' }],
  paths: [
    { d: 'M30 30h1140v740h-1140zM30 680h1140', stroke: '#0f172a', width: 3 },
    createRectangle(100, 300, 1000, 80, '#94a3b8'),
    ...[260, 560, 860].map(x => createRectangle(x, 120, 44, 180, '#cbd5e1')),
  ],
};

/** A looping stroke whose shape is derived from the characters of `signerName`. */
export function createSignatureScene(signerName: string): Scene {
  const pointsPerCharacter = 12;
  const pointCount = signerName.length * pointsPerCharacter;
  const points = Array.from({ length: pointCount }, (_, index) => {
    const character = signerName.charAt(Math.floor(index / pointsPerCharacter));
    const loopHeight = /[A-Zbdfhklt]/.test(character)
      ? 100
      : 18 + (character.charCodeAt(0) % 5) * 8;
    const angle = (2 * Math.PI * index) / pointsPerCharacter;
    return {
      x:
        30 +
        (780 * index) / pointCount +
        loopHeight * (0.5 * Math.sin(angle) + 0.3 * (1 - Math.cos(angle))),
      y: 260 - loopHeight * (1 - Math.cos(angle)) - (30 * index) / pointCount,
    };
  });
  const path = strokePath({ colour: '#0f172a', width: 6, points });
  return { width: 900, height: 300, images: [], labels: [], paths: [path] };
}
