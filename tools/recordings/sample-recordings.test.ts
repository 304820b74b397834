import path from 'node:path';

import { detectElements } from '../analyze/detect-elements';
import { readCsvFile } from '../csv/files';
import { parseRecording } from '../csv/recording';

test.each([
    ['waltz-jump.csv', ['waltz_jump']],
    ['unknown-movement.csv', [null]],
])('the pipeline finds in %s the techniques %j', (fileName, expectedIds) => {
    const rows = readCsvFile(
        path.join(__dirname, '../../dev/recordings', fileName),
        parseRecording,
    );

    expect(detectElements(rows).map((element) => element.techniqueId)).toEqual(expectedIds);
});
