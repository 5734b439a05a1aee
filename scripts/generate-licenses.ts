import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../package.json';

const OUTPUT_PATH = 'src/features/about/licenses.json';

function readLicense(name: string): { name: string; license: string; copyright: string } {
    const directory = join('node_modules', name);
    const { license }: { license: string } = JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
    const copyrightLines = readdirSync(directory)
        .filter(fileName => /^licen[cs]e/i.test(fileName))
        .flatMap(
            fileName =>
                readFileSync(join(directory, fileName), 'utf8').match(/^\s*Copyright (\(c\)|©|\d).*/im)?.[0] ?? []
        );
    return { name, license, copyright: copyrightLines.join('; ').replace(/\s+/g, ' ').trim() };
}

writeFileSync(OUTPUT_PATH, `${JSON.stringify(Object.keys(dependencies).map(readLicense), null, 4)}\n`);
