/**
 * A piece of scenery, cut at tangram angles. Each tone is an SVG path whose
 * origin is the middle of the motif's base; most are about four units tall.
 */
export interface Motif {
  lit: string;
  shaded?: string;
  /** Small bright details, such as windows. */
  glint?: string;
}

export const MOTIFS = {
  peak: {lit: 'M-4 0L0-4V0Z', shaded: 'M4 0L0-4V-2L-2 0Z'},
  fir: {
    lit: 'M0-5L-1-4H0ZM0-4.4L-1.6-2.8H0ZM0-3.2L-2.3-.9H0Z',
    shaded: 'M0-5L1-4H0ZM0-4.4L1.6-2.8H0ZM0-3.2L2.3-.9H0ZM-.4-.9H.4V1H-.4Z',
  },
  cottage: {
    lit: 'M-2.2-2L0-4.2L2.2-2ZM.8-4H1.5V-2.7L.8-3.4Z',
    shaded: 'M-1.6-2H1.6V1H-1.6Z',
    glint: 'M-.9-1v-.4l.15-.15l.15.15v.4ZM.6-1v-.4l.15-.15l.15.15v.4Z',
  },
  block: {
    lit: 'M-1 1V-5L0-6V1Z',
    shaded: 'M0 1V-6L1-5V1Z',
    glint:
      'M-.65-4.6h.3v.3h-.3ZM.35-3.8h.3v.3h-.3ZM-.65-3h.3v.3h-.3ZM.35-2.2h.3v.3h-.3Z',
  },
  slab: {
    lit: 'M-1.4 1V-4H1.4Z',
    shaded: 'M-1.4 1L1.4-4V1Z',
    glint:
      'M-.9-3.4h.3v.3h-.3ZM.5-3.4h.3v.3h-.3ZM-.2-2.6h.3v.3h-.3ZM.5-1.8h.3v.3h-.3Z',
  },
  tower: {
    lit: 'M-1.5-4L0-5.5L1.5-4ZM-1-4H1L-1-2Z',
    shaded: 'M-1-2L1-4V1H-1Z',
    glint: 'M0-5.5V-6.3L.4-5.9ZM-.2-2.2v-.4l.2-.2l.2.2v.4Z',
  },
  wall: {
    lit: 'M-3.5 1V-2.6h1v.6h1v-.6h1v.6h1v-.6h1v.6h1v-.6h1V1Z',
    shaded: 'M-.7 1V-.8L0-1.5L.7-.8V1Z',
  },
  cactus: {
    lit: 'M-.5 1V-4.5L0-5V1ZM-.5-1.4H-1.2L-1.9-2.1V-3.6L-1.2-2.9V-2.1H-.5Z',
    shaded: 'M.5 1V-4.5L0-5V1ZM.5-2.1H1.2L1.9-2.8V-4.3L1.2-3.6V-2.8H.5Z',
  },
  kelp: {
    lit: 'M0 1V-1L-1-2V0ZM0-2V-4L-1-5V-3Z',
    shaded: 'M0-.5V-2.5L1-3.5V-1.5ZM0-3.5V-5.5L1-6.5V-4.5Z',
  },
  crystal: {
    lit: 'M-.8 1V-3L0-3.8V1ZM-.8 0L-2.2-1.4V-2.2H-1.4L-.8-1.6Z',
    shaded: 'M.8 1V-3L0-3.8V1ZM.8 .4L2-.8V-1.6H1.2L.8-1.2Z',
  },
  crater: {
    lit: 'M-5 0L-1-4H0V0Z',
    shaded: 'M5 0L1-4H0V-2L-2 0Z',
    glint: 'M-1-4H1L1.15-3.85H.6L.4-3.65L.2-3.85H-.3L-.6-3.55L-.9-3.85H-1.15Z',
  },
  palm: {
    lit: 'M0-3.6L-1.2-4.8L-2.4-3.6ZM0-3.6L1.2-4.8L2.4-3.6ZM0-3.6L-.7-4.9L0-5.6L.7-4.9Z',
    shaded: 'M0-3.6L-.5 1H.5ZM0-3.6H-1.5V-2.1ZM0-3.6H1.5V-2.1Z',
  },
  lolly: {
    lit: 'M0-4L-1.5-4L0-5.5ZM0-4L1.5-4L0-2.5ZM-.15-2.6H.15V1H-.15Z',
    shaded: 'M0-4L1.5-4L0-5.5ZM0-4L-1.5-4L0-2.5Z',
    glint: 'M0-4.3l.3.3l-.3.3l-.3-.3Z',
  },
  cupcake: {
    lit: 'M-2.4-1.6L0-4L2.4-1.6Z',
    shaded: 'M-2-1.6H2L1.2 1H-1.2Z',
    glint:
      'M0-4.6l.35.35l-.35.35l-.35-.35ZM-.8-2.4h.2v.2h-.2ZM.5-2.8h.2v.2h-.2Z',
  },
  cloud: {
    lit: 'M-3.8-.6V-1L-3-1.8H-2L-.8-3H.6L2-1.6H3L3.8-.8V-.6Z',
    shaded: 'M-3.8-.6H3.8L3.2 0H-3.2Z',
  },
  moon: {
    lit: 'M1-4H-.8L-2-2.8V-1.2L-.6-2.4Z',
    shaded: 'M-2-1.2L-.8 0H1L-.6-1.6V-2.4Z',
  },
  sun: {lit: 'M-1.5-3.5h3v3h-3Z', shaded: 'M0-4.2L2.2-2L0 .2L-2.2-2Z'},
  fish: {
    lit: 'M3-2L1-4V0ZM-1-2L-2.6-3.6V-.4Z',
    shaded: 'M1-4L-1-2L1 0Z',
    glint: 'M1.7-2.6h.35v.35h-.35Z',
  },
  bird: {
    lit: 'M-1-1.5L-2.6-4H.2L1.4-1.5ZM1.4-1.5L2.4-2.5L3.4-1.5Z',
    shaded: 'M-3.4-1.5H2L.5 0H-1.9Z',
  },
  kite: {
    lit: 'M0-4.5L-1.4-3.1H0ZM0-3.1H1.4L0-.7Z',
    shaded: 'M0-4.5L1.4-3.1H0ZM0-3.1H-1.4L0-.7ZM0-.7L-.7 0H.7Z',
  },
  rocket: {
    lit: 'M2-4H.4L2-2.4ZM-.6-3H-2L-3-2H-1.6ZM1-1.4V0L0 1V-.4Z',
    shaded: 'M.4-4L2-2.4L0-.4L-1.6-2Z',
    glint: 'M-1.3-1.4L-.6-.7L-1.6-.4ZM.4-2.9h.5v.5h-.5Z',
  },
  planet: {
    lit: 'M-.8-4H.8L2-2.8V-1.2L.8 0H-.8L-2-1.2V-2.8Z',
    shaded: 'M-3.6-.9L-2-2L3.6-3.1L2-1.6Z',
  },
  toffee: {
    lit: 'M0-3.6L1.6-2L0-.4L-1.6-2Z',
    shaded: 'M-1.6-2L-2.8-3.2V-.8ZM1.6-2L2.8-3.2V-.8Z',
  },
  butterfly: {
    lit: 'M0-2L-2.2-4.2V-2ZM0-2L2.2-4.2V-2Z',
    shaded: 'M0-2H-1.6V-.4ZM0-2H1.6V-.4Z',
  },
  flake: {
    lit: 'M-.2-4h.4v4h-.4ZM-2-2.2h4v.4h-4ZM0-2.9l.9.9l-.9.9l-.9-.9Z',
    shaded:
      'M-1.3-3.5L1.5-.7L1.3-.5L-1.5-3.3ZM1.3-3.5L1.5-3.3L-1.3-.5L-1.5-.7Z',
  },
} satisfies Record<string, Motif>;

export type MotifName = keyof typeof MOTIFS;
