export type Tone = 'primary' | 'secondary' | 'muted';

/** One SVG path of an illustration. */
export interface Shape {
    path: string;
    tone: Tone;
    /** A solid outline unless stated. `tinted` adds a translucent fill to the outline. */
    variant?: 'thin' | 'dotted' | 'tinted' | 'filled';
    transform?: string;
}

export function transformShapes(transform: string, shapes: Shape[]): Shape[] {
    return shapes.map((shape) => ({
        ...shape,
        transform: `${transform} ${shape.transform ?? ''}`.trim(),
    }));
}

export function createCirclePath(x: number, y: number, radius: number): string {
    const arc = `a${radius} ${radius} 0 1 0`;
    return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

/** A four-pointed glint centered on (`x`, `y`). */
export function createSparkle(x: number, y: number, radius: number, tone: Tone): Shape {
    const corner = `Q${x} ${y}`;
    return {
        path: `M${x} ${y - radius}${corner} ${x + radius} ${y}${corner} ${x} ${y + radius}${corner} ${x - radius} ${y}${corner} ${x} ${y - radius}Z`,
        tone,
        variant: 'filled',
    };
}

/** A figure skate in profile, toe to the right, 114 units long, with its blade on y = 101. */
export function createSkate(tone: Tone): Shape[] {
    return [
        {
            path: 'M20.5 10C30 11.5 41 8 50 3.5Q54 2 54 6C53 19 54 30 60 39C67 49 82 55 97 59C106 61.5 110 67 109 74.5C98 78.5 84 79 74 77C62 74 52 67 40 66L17 65C13 56 14 47 18 39C21 31 21 21 18.5 13Q17.7 9.5 20.5 10Z',
            tone,
            variant: 'tinted',
        },
        {
            path: 'M17 65L19.5 81H38.5L40.5 71C51 71.5 61 78.5 73 81.5C85 83.5 99 83 109 79V74.5',
            tone,
        },
        {
            path: 'M25 81V88Q25 94.5 18 94.5L5 95L2 100.5C40 102 88 102.5 105 98L109 98.5L108.5 94.5L112.5 94L111 90.5L114.5 89L107 80M33 81V88Q33 94.5 40 94.5H67Q74 94.5 74 88V82M81 83V88Q81 94.5 87 94L94 93.5Q100 93 100 87V82',
            tone,
        },
        {
            path: 'M42 7.5C41 22 42 34 49 44.5C56 54.5 69 61 83 64.5L88 56.5M18 41C28 44 35 53 37 65.5',
            tone,
            variant: 'thin',
        },
        {
            path: 'M46.5 13.5L53.5 12M46.5 21.5L54 20M47.5 29.5L55.5 27.5M50.5 37.5L58 34.5M55.5 44.5L62 40.5M62.5 50.5L67.5 45.5M70 55L74 50M78 58.5L81 53.5',
            tone,
        },
    ];
}

/** A skate at rest on the ice with the sensor strapped over its laces. */
export function createSkateWithSensor(tone: Tone, sensorTone: Tone): Shape[] {
    return [
        ...createSkate(tone),
        ...transformShapes('translate(76 42.5) rotate(31)', [
            {
                path: 'M-11 -7H11Q16 -7 16 -2V0Q16 5 11 5H-11Q-16 5 -16 0V-2Q-16 -7 -11 -7Z',
                tone: sensorTone,
                variant: 'filled',
            },
            { path: 'M-5 5L-3 33M5 5L7 30.5', tone: sensorTone },
        ]),
    ];
}
