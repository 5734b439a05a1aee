import { APP_VERSION } from '@shared/app-identity';
import { dependencies, version } from '../../../package.json';
import licenses from './licenses.json';

test('every production dependency is listed (run `npm run generate:licenses` otherwise)', () => {
    expect(licenses.map(license => license.name)).toEqual(Object.keys(dependencies));
});

test('the displayed version is the package version', () => {
    expect(APP_VERSION).toBe(version);
});
