import { program } from 'commander';
import { spawnSync } from 'node:child_process';
import path from 'node:path';

program
    .description('Captures every screen and state, in both themes and at two phone sizes.')
    .argument('<output-directory>')
    .argument('[tour]', 'a pattern that selects tours by name', '.')
    .action((outputDirectory: string, tour: string) => {
        const { status } = spawnSync(
            'npx',
            ['playwright', 'test', '--project', 'screenshots', '--grep', tour],
            {
                stdio: 'inherit',
                env: {
                    ...process.env,
                    SCREENSHOT_DIRECTORY: path.resolve(
                        process.env.INIT_CWD ?? '.',
                        outputDirectory,
                    ),
                },
            },
        );
        process.exitCode = status ?? 1;
    })
    .parse();
