import type { FigureMaterial } from './palettes';
import { toRadians } from './vector';

/** The attributes of one SVG path, drawn with the nonzero fill rule. */
export interface FigurePath {
  d: string;
  fill: string;
}

/** Returns path data for an outline that is shrunk by `inset` centimeters and shifted toward the light. */
export type Shape = (inset: number) => string;

export interface Point {
  x: number;
  y: number;
}

export const LIGHT_DIRECTION: Point = { x: 0.45, y: -0.65 };

const LIT_INSET_CM = 0.95;

export function listUnitVectors(count: number, firstDegrees: number, stepDegrees: number): Point[] {
  return Array.from({ length: count }, (_, index) => {
    const angle = toRadians(firstDegrees + index * stepDegrees);
    return { x: Math.cos(angle), y: Math.sin(angle) };
  });
}

export function formatVertex(x: number, y: number): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

export function formatPolygon(vertices: readonly string[]): string {
  return `M${vertices.join('L')}Z`;
}

/** Draws all `shapes` in the shade color and then in the lit color, so that no seam shows where they overlap. */
export function paintShapes(shapes: readonly Shape[], material: FigureMaterial, isFar = false): FigurePath[] {
  return [
    ...shapes.map((shape) => ({ d: shape(0), fill: isFar ? material.farShade : material.shade })),
    ...shapes.map((shape) => ({ d: shape(LIT_INSET_CM), fill: isFar ? material.shade : material.lit })),
  ];
}
