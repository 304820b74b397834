import type { TechniqueId } from '@/catalog/terms';

export const TRACING_GRID_SIZE = 32;

/** SVG path data on a square grid of `TRACING_GRID_SIZE` units. */
interface Tracing {
    /** The line that the blades cut. */
    edge: string;
    /** The second blade or a skid, drawn lighter. */
    faint?: string;
    /** The path through the air, drawn dotted. */
    flight?: string;
    /** Centers of toe pick marks. */
    picks?: [x: number, y: number][];
    /** Zero-length segments, drawn as specks of snow. */
    snow?: string;
}

export const TRACINGS: Record<TechniqueId, Tracing> = {
    forward_stroking: {
        edge: 'M14.5 29C14 25 11.5 22 6.5 20M17.5 23.5C18 19.5 20.5 16.5 25.5 14.5M14.5 18C14 14 11.5 11 6.5 9M17.5 12.5C18 8.5 20.5 5.5 25.5 3.5',
    },
    forward_swizzles: {
        edge: 'M14 29C5 26 5 19.5 13.7 16C5 12.5 5 6 14 3M18 29C27 26 27 19.5 18.3 16C27 12.5 27 6 18 3',
    },
    slalom: {
        edge: 'M10 29C17 25 17.5 20.5 12.5 16S8 7 15 3M17 29C24 25 24.5 20.5 19.5 16S15 7 22 3',
    },
    forward_crossovers: {
        edge: 'M4 27C4 18 8 10.5 15 6M10 27C10.5 18 15 10.5 23 7M16 24.5C18 18 22 13.5 28.5 12',
    },
    backward_crossovers: {
        edge: 'M3.5 6.5C11 4 12.5 9 14 13.5S23 16 25.5 19.5 26 26 25.5 28.5',
        faint: 'M3.5 13C9 14 12.5 8 18 8.5S23.5 13 21.5 18 18.5 24.5 19 28.5',
    },
    edge_glide: {
        edge: 'M4 26.5C17 30 27 24.5 27 15.5A11 11 0 0 0 7.5 8.5',
    },
    snowplow_stop: {
        edge: 'M13.5 29C13.5 23 10.5 20.5 9.5 15.5M18.5 29C18.5 23 21.5 20.5 22.5 15.5M4.5 15L13 9.5M27.5 15L19 9.5',
        snow: 'M4 9.5h0M8 6.5h0M12.5 4.5h0M19.5 4.5h0M24 6.5h0M28 9.5h0',
    },
    t_stop: {
        edge: 'M28 4L13.5 18.5M7 12L20 25',
        snow: 'M5 17h0M10 22h0M15 27h0M4 23h0M9 28h0',
    },
    hockey_stop: {
        edge: 'M3.5 24C10 24 15 22 16 11.5M3.5 28.5C14 28.5 20 25 21 14',
        snow: 'M20.5 8.5h0M25.5 12h0M26 17.5h0M25 5h0M29.5 8.5h0M19.5 3.5h0M30 14.5h0',
    },
    two_foot_turn: {
        edge: 'M3 21C2.5 6 13.5 4 16 13.5C18.5 4 29.5 6 29 21',
        faint: 'M7.5 26C6.5 13.5 14 12 16 22C18 12 25.5 13.5 24.5 26',
    },
    three_turn: {
        edge: 'M4 24C2 10.5 12.5 6 16 18C19.5 6 30 10.5 28 24',
    },
    mohawk: {
        edge: 'M3.5 25C3.5 11 12 4.5 20 15.5',
        faint: 'M28.5 25C28.5 11 20 4.5 12 15.5',
    },
    two_foot_spin: {
        edge: 'M14 16A3.5 3.5 0 0 1 21.5 16A7.5 7.5 0 0 1 6.5 16A11.5 11.5 0 0 1 21 4.9',
        faint: 'M18 16A3.5 3.5 0 0 1 10.5 16A7.5 7.5 0 0 1 25.5 16A11.5 11.5 0 0 1 11 27.1',
    },
    upright_spin: {
        edge: 'M3 26C15 30.5 28 26 28 14.5A10 10 0 0 0 8 14.5A7.5 7.5 0 0 0 23 14.5A5 5 0 0 0 13 14.5A2.5 2.5 0 0 0 18 14.5',
    },
    bunny_hop: {
        edge: 'M2.5 22H8.5M25 22H29.5',
        flight: 'M9.5 18C11.5 7 18 7 20 18',
        picks: [[20.5, 22]],
    },
    waltz_jump: {
        edge: 'M3.5 26C4.5 20.5 6 16.5 8.5 13M28.5 26C27.5 20.5 26 16.5 23.5 13',
        flight: 'M11 10C14 7 18 7 21.3 10.3',
    },
    salchow: {
        edge: 'M2.5 26C1.5 15 7.5 13 9 21C9 15 11.5 11.5 15 12.5M26.5 13.5C28.5 17 29.5 21.5 29.5 26',
        flight: 'M16.5 9C18.5 5.5 23 6 25.3 10.5',
    },
    toe_loop: {
        edge: 'M2.5 26C1.5 15 7.5 13 9 21C9 17 10.5 13.5 13 11.5M26.5 13.5C28.5 17 29.5 21.5 29.5 26',
        flight: 'M15.5 8.5C19 5.5 23 6.5 25.3 10.5',
        picks: [[17, 16.5]],
    },
    loop: {
        edge: 'M3 26.5C12 27 20 22 22 14M10 14C12 22 20 27 29 26.5',
        flight: 'M22.2 10.3C21 3 11 3 9.8 10.5',
    },
    flip: {
        edge: 'M2.5 28C3 23.5 5.5 21 10 23C8 20 8.5 17 10 14M26.5 13.5C28.5 17 29.5 21.5 29.5 26',
        flight: 'M12 10.5C15 5 22 5 25.3 10.5',
        picks: [[16.5, 15.5]],
    },
    lutz: {
        edge: 'M2.5 27.5C10 26 13.5 21 12 13.5M26.5 13.5C28.5 17 29.5 21.5 29.5 26',
        flight: 'M12.5 9.5C15.5 4.5 22 5 25.3 10.5',
        picks: [[6.5, 13]],
    },
    axel: {
        edge: 'M3 27C3 21 4 16 6.5 12M29 27C29 21 28 16 25.5 12M16 19A1.9 1.9 0 0 0 16 15.2A4.3 4.3 0 0 0 16 23.8A6 6 0 0 0 21.8 19.5',
        flight: 'M8.8 9C13 4.5 19 4.5 23.5 9.3',
    },
};
