import type { FlatPaint, GradientPaint } from '../domain/geometry/faceChart/chartTypes';
import type { SkinTone } from '../domain/settings/skinTone';
import { skinColours } from './theme';

/** A gradient over the bounding box of the shape that it fills. */
interface ChartGradient {
  direction: 'outward' | 'down' | 'right';
  stops: [offset: number, colour: string, opacity?: number][];
}

export interface ChartPalette {
  colours: Record<FlatPaint, string>;
  gradients: Record<GradientPaint, ChartGradient>;
}

const TONE_COLOURS = {
  light: {
    light: '#FCE4D2',
    edge: '#E5B79C',
    shadow: '#C98F75',
    crease: '#8C5140',
    flush: '#EE9C90',
    shine: '#FFFFFF',
    lips: ['#DB9189', '#CB7A75', '#B0605E'],
    hair: ['#94653F', '#523321', '#2E1A10'],
    iris: ['#8D8A55', '#5C7566', '#26332F'],
  },
  medium: {
    light: '#E6BB99',
    edge: '#C38E6A',
    shadow: '#A06846',
    crease: '#673822',
    flush: '#D47F69',
    shine: '#FFF0E0',
    lips: ['#C47C6E', '#B1665B', '#934D46'],
    hair: ['#73503A', '#34211A', '#1A0F0B'],
    iris: ['#96602F', '#65391C', '#28150C'],
  },
  tan: {
    light: '#C48C61',
    edge: '#99623F',
    shadow: '#774428',
    crease: '#462212',
    flush: '#B35C43',
    shine: '#F8D9BA',
    lips: ['#AB6557', '#924D44', '#743832'],
    hair: ['#5C4132', '#261813', '#110A07'],
    iris: ['#834E25', '#532C15', '#1F100A'],
  },
  deep: {
    light: '#8F5E3F',
    edge: '#623A26',
    shadow: '#472617',
    crease: '#27120A',
    flush: '#853F2E',
    shine: '#DDB08C',
    lips: ['#8B5048', '#673631', '#4B2421'],
    hair: ['#483A36', '#1A1311', '#090606'],
    iris: ['#6F401F', '#422211', '#170C07'],
  },
  veryDeep: {
    light: '#66412D',
    edge: '#3C2419',
    shadow: '#29160E',
    crease: '#130805',
    flush: '#5C2B20',
    shine: '#BC9174',
    lips: ['#6B3D37', '#492723', '#321917'],
    hair: ['#3D3332', '#130F0E', '#050404'],
    iris: ['#63391C', '#381D0F', '#120906'],
  },
} satisfies Record<SkinTone, unknown>;

/** The whites of the eyes and the teeth; pure white would glare beside deeper skin. */
const ENAMEL_COLOURS: Record<SkinTone, string> = {
  light: '#F6F0EC',
  medium: '#F2EAE3',
  tan: '#ECE1D7',
  deep: '#E2D4C8',
  veryDeep: '#D6C7BB',
};

export function createChartPalette(skinTone: SkinTone): ChartPalette {
  const { edge, lips, hair, iris, ...skinShades } = TONE_COLOURS[skinTone];
  const skin = skinColours[skinTone];
  return {
    colours: {
      ...skinShades,
      skin,
      hairLight: hair[0],
      hair: hair[1],
      hairDark: hair[2],
      enamel: ENAMEL_COLOURS[skinTone],
      tearDuct: lips[0],
      lash: '#120A08',
      glint: '#FFFFFF',
      mouth: '#2E100F',
      clothFold: '#8C7C84',
    },
    // prettier-ignore
    gradients: {
      face: { direction: 'outward', stops: [[0.55, skin], [1, edge]] },
      brows: { direction: 'right', stops: [[0.24, hair[1], 0.78], [0.4, hair[1], 0.06], [0.6, hair[1], 0.06], [0.76, hair[1], 0.78]] },
      iris: { direction: 'outward', stops: [[0.4, iris[0]], [0.78, iris[1]], [0.96, iris[2]]] },
      upperLip: { direction: 'down', stops: [[0.1, lips[1]], [0.9, lips[2]]] },
      lowerLip: { direction: 'down', stops: [[0, lips[2]], [0.35, lips[0]], [1, lips[1]]] },
      garment: { direction: 'down', stops: [[0, '#6A5169'], [0.45, '#4A384B'], [1, '#2C2330', 0]] },
      headband: { direction: 'right', stops: [[0, '#B5A8AC'], [0.25, '#EAE2E0'], [0.6, '#F1EAE7'], [1, '#A5979D']] },
      cap: { direction: 'right', stops: [[0, '#776A73'], [0.42, '#BDB0B4'], [1, '#6C6069']] },
    },
  };
}
