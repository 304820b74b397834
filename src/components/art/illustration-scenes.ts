import {
    createCirclePath,
    createSkate,
    createSkateWithSensor,
    createSparkle,
    type Shape,
    transformShapes,
} from './illustration-shapes';

export const SCENE_WIDTH = 240;
export const SCENE_HEIGHT = 160;

const welcome: Shape[] = [
    {
        path: 'M206 146C160 146 120 143 84 136C52 130 34 116 40 105C46 95 64 100 64 114C64 130 38 140 10 138',
        tone: 'secondary',
    },
    ...transformShapes('translate(104 14) rotate(7) scale(1.08)', createSkate('primary')),
    { path: 'M70 44H100M56 58H96M76 72H92', tone: 'muted', variant: 'thin' },
    createSparkle(204, 44, 11, 'secondary'),
    createSparkle(222, 66, 6, 'muted'),
    createSparkle(30, 74, 6, 'muted'),
];

function createRotationArrow(tone: Shape['tone']): Shape[] {
    return [
        {
            path: 'M0 3A3 3 0 0 1 0 -3A9 9 0 0 1 0 15A16 16 0 0 1 0 -17A23 23 0 0 1 0 29A31 31 0 0 1 0 -33A39 39 0 0 1 36 -9',
            tone,
        },
        { path: 'M26.5 -13L37 -7.5L41.5 -18.5', tone },
    ];
}

const handedness: Shape[] = [
    ...transformShapes('translate(56 82) scale(1.2)', createRotationArrow('secondary')),
    ...transformShapes('translate(184 82) scale(-1.2 1.2)', createRotationArrow('primary')),
    { path: 'M120 22V140', tone: 'muted', variant: 'dotted' },
];

const wearSensors: Shape[] = [
    ...transformShapes('translate(42 12) scale(1.3)', [
        ...createSkateWithSensor('muted', 'primary'),
        ...transformShapes('translate(76 42.5) rotate(31)', [
            { path: 'M-13 -17H20M13.5 -22.5L20 -17L13.5 -11.5', tone: 'primary' },
        ]),
    ]),
    { path: 'M184 42A16 16 0 0 1 196 56M187 31A27 27 0 0 1 207 54', tone: 'secondary' },
];

const toeLift: Shape[] = [
    { path: 'M22 144H218', tone: 'muted', variant: 'thin' },
    ...transformShapes(
        'translate(70 142) rotate(-22) scale(1.15) translate(-2 -101)',
        createSkateWithSensor('muted', 'primary'),
    ),
    { path: 'M208 134C209 116 206 100 199 84M197 95L198.5 83L209 89', tone: 'secondary' },
    { path: 'M140 136C140 131 139.5 127 138 122', tone: 'secondary', variant: 'dotted' },
];

const standStill: Shape[] = [
    { path: 'M14 138H226', tone: 'muted', variant: 'thin' },
    ...transformShapes('translate(30 24) scale(1.1)', createSkateWithSensor('muted', 'primary')),
    { path: createCirclePath(186, 54, 27), tone: 'muted', variant: 'dotted' },
    { path: 'M186 27A27 27 0 1 1 162.6 67.5', tone: 'primary' },
    { path: 'M186 39V54L196 60', tone: 'secondary' },
];

const emptyPlan: Shape[] = [
    {
        path: 'M104 22H88Q74 22 74 36V132Q74 146 88 146H152Q166 146 166 132V36Q166 22 152 22H136',
        tone: 'muted',
    },
    { path: 'M111 15H129A7 7 0 0 1 129 29H111A7 7 0 0 1 111 15Z', tone: 'muted' },
    { path: createCirclePath(95, 54, 7), tone: 'primary', variant: 'tinted' },
    { path: 'M113 61C112 45 128 43 131 56C134 43 150 45 149 61', tone: 'primary' },
    { path: createCirclePath(95, 86, 7), tone: 'secondary', variant: 'tinted' },
    { path: 'M112 89C118 78 124 80 130 86S143 93 150 82', tone: 'secondary' },
    { path: `${createCirclePath(95, 118, 7)}M113 118H150`, tone: 'muted', variant: 'dotted' },
    createSparkle(192, 52, 10, 'primary'),
    createSparkle(48, 108, 7, 'secondary'),
    createSparkle(206, 76, 5, 'muted'),
];

const emptyProgress: Shape[] = [
    { path: 'M30 138H210M30 100H210M30 62H210', tone: 'muted', variant: 'thin' },
    {
        path: 'M36 126C56 128 78 120 88 106C97 92 84 82 77 92C70 103 88 116 108 108C118 104 126 97 132 88',
        tone: 'primary',
    },
    { path: createCirclePath(135, 83, 5.5), tone: 'primary', variant: 'tinted' },
    { path: 'M142 73C152 58 166 46 184 39', tone: 'secondary', variant: 'dotted' },
    createSparkle(199, 33, 12, 'secondary'),
];

const noResults: Shape[] = [
    { path: 'M12 116C34 124 58 118 74 102M156 56C176 40 204 38 228 50', tone: 'muted' },
    { path: createCirclePath(114, 72, 40), tone: 'primary', variant: 'tinted' },
    { path: 'M143 101L150 108M148 114L172 138A6 6 0 0 0 180 130L156 106Z', tone: 'primary' },
    { path: 'M88 88C104 74 120 82 140 66', tone: 'secondary', variant: 'dotted' },
    { path: 'M86 64A29 29 0 0 1 106 44', tone: 'primary', variant: 'thin' },
];

const bluetoothOff: Shape[] = [
    { path: createCirclePath(120, 80, 44), tone: 'primary', variant: 'tinted' },
    { path: 'M104 66L135 94L120 108V52L135 66L104 94', tone: 'primary' },
    { path: createCirclePath(166, 124, 15), tone: 'secondary', variant: 'tinted' },
    { path: 'M160.5 118.5L171.5 129.5M171.5 118.5L160.5 129.5', tone: 'secondary' },
    {
        path: 'M60 52A66 66 0 0 0 60 108M42 43A86 86 0 0 0 42 117M180 52A66 66 0 0 1 183 100M198 43A86 86 0 0 1 198 117',
        tone: 'muted',
        variant: 'dotted',
    },
];

const privacy: Shape[] = [
    {
        path: 'M98 12H142Q156 12 156 26V134Q156 148 142 148H98Q84 148 84 134V26Q84 12 98 12ZM112 22H128M109 139H131',
        tone: 'muted',
    },
    {
        path: 'M105 66H135Q141 66 141 72V94Q141 100 135 100H105Q99 100 99 94V72Q99 66 105 66Z',
        tone: 'primary',
        variant: 'tinted',
    },
    { path: 'M107 66V57A13 13 0 0 1 133 57V66M120 79V88', tone: 'primary' },
    {
        path: 'M76 86C46 94 28 106 32 117C38 133 96 134 150 120C190 109 214 92 208 80C204 72 187 69 164 71',
        tone: 'secondary',
    },
    createSparkle(192, 34, 8, 'primary'),
    createSparkle(50, 48, 6, 'muted'),
];

const allDone: Shape[] = [
    {
        path: 'M14 128C50 142 96 140 128 130C156 121 172 100 170 74A48 48 0 0 0 74 76C74 96 85 112 102 120',
        tone: 'primary',
    },
    { path: 'M101 77L116 92L144 60', tone: 'primary' },
    createSparkle(196, 40, 12, 'secondary'),
    createSparkle(48, 52, 8, 'secondary'),
    createSparkle(200, 106, 6, 'muted'),
    createSparkle(66, 24, 5, 'muted'),
];

const error: Shape[] = [
    {
        path: 'M10 122C40 130 70 128 88 118C104 108 96 94 86 102C76 111 96 132 112 124C124 117 114 108 110 116C107 124 120 131 134 128',
        tone: 'primary',
    },
    { path: 'M146 126C174 120 200 120 230 128', tone: 'muted', variant: 'dotted' },
    {
        path: 'M143 31Q150 19 157 31L186 83Q192 95 179 95H121Q108 95 114 83Z',
        tone: 'secondary',
        variant: 'tinted',
    },
    { path: 'M150 49V70M150 81h0', tone: 'secondary' },
    { path: 'M76 86L70 78M88 82L87 72M68 98L58 95', tone: 'muted', variant: 'thin' },
];

export const SCENES = {
    welcome,
    handedness,
    wearSensors,
    toeLift,
    standStill,
    emptyPlan,
    emptyProgress,
    noResults,
    bluetoothOff,
    privacy,
    allDone,
    error,
};
