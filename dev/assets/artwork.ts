import { DOMParser } from '@xmldom/xmldom';

/** The width and height of the source SVG's viewBox. */
export const CANVAS_SIZE = 1024;
export const CANVAS_CENTER = CANVAS_SIZE / 2;

/** In points and dp. Android 12 draws its splash icon at this diameter. */
export const LAUNCH_LOGO_SIZE = 160;

// An adaptive icon layer is 108 dp. Launchers show the central 72 dp, of which 66 dp are never cut.
const ADAPTIVE_LAYER_SCALE = 66 / 108;
const ROUND_ICON_SCALE = 66 / 72;

const SQUARE_PATH = 'M0 0H1024V1024H0Z';
const CIRCLE_PATH = 'M0 512 a512 512 0 1 0 1024 0 a512 512 0 1 0 -1024 0Z';
const ROUNDED_SQUARE_PATH =
  'M232 32H792 a200 200 0 0 1 200 200V792 a200 200 0 0 1 -200 200' +
  'H232 a200 200 0 0 1 -200 -200V232 a200 200 0 0 1 200 -200Z';

/** Filled with the even-odd rule, so that a nested subpath is a hole. */
export interface Shape {
  fill: string;
  pathData: string;
}

export interface Artwork {
  background: Shape[];
  foreground: Shape[];
  /** Applied about the canvas center. */
  foregroundScale: number;
}

export type ArtworkVariants = Record<
  'square' | 'roundedSquare' | 'round' | 'adaptiveForeground' | 'adaptiveMonochrome',
  Artwork
>;

export function createArtworkVariants(iconSvg: string): ArtworkVariants {
  const svgDocument = new DOMParser().parseFromString(iconSvg, 'image/svg+xml');

  function getAttribute(id: string, name: string): string {
    const value = svgDocument.getElementById(id)?.getAttribute(name);
    if (!value) {
      throw new Error(`The icon SVG has no element with id "${id}" and attribute "${name}".`);
    }
    return value;
  }

  function getShape(id: string): Shape {
    return { fill: getAttribute(id, 'fill'), pathData: getAttribute(id, 'd') };
  }

  const beak = getShape('beak');
  const bodyWithDetails = ['body', 'eye', 'digits', 'colon'].map(getShape);
  const foreground = [beak, ...bodyWithDetails];
  const silhouette = [
    { fill: '#000000', pathData: beak.pathData },
    { fill: '#000000', pathData: bodyWithDetails.map(shape => shape.pathData).join(' ') },
  ];

  function createIcon(pathData: string, foregroundScale: number): Artwork {
    const fill = getAttribute('background', 'fill');
    return { background: [{ fill, pathData }], foreground, foregroundScale };
  }

  return {
    square: createIcon(SQUARE_PATH, 1),
    roundedSquare: createIcon(ROUNDED_SQUARE_PATH, ROUND_ICON_SCALE),
    round: createIcon(CIRCLE_PATH, ROUND_ICON_SCALE),
    adaptiveForeground: createAdaptiveLayer(foreground),
    adaptiveMonochrome: createAdaptiveLayer(silhouette),
  };
}

function createAdaptiveLayer(foreground: Shape[]): Artwork {
  return { background: [], foreground, foregroundScale: ADAPTIVE_LAYER_SCALE };
}
