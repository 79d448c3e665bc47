import { readFileSync } from 'node:fs';
import packageJson from '../../../package.json';
import { FONT_NOTICES } from './copyrightNotices';

const FONT_SCOPE = '@expo-google-fonts/';

function getPackageName(fontName) {
  return FONT_SCOPE + fontName.toLowerCase().replaceAll(' ', '-');
}

describe('FONT_NOTICES', () => {
  it('has one notice for each font package', () => {
    const expectedNames = Object.keys(packageJson.dependencies).filter((name) =>
      name.startsWith(FONT_SCOPE),
    );

    expect(FONT_NOTICES.map(({ name }) => getPackageName(name))).toEqual(expectedNames);
  });

  it.each(FONT_NOTICES)('quotes the license file of $name', ({ name, copyright }) => {
    const licenseText = readFileSync(`node_modules/${getPackageName(name)}/LICENSE_FONT`, 'utf8');

    expect(licenseText).toContain(copyright);
    expect(licenseText).toContain('SIL OPEN FONT LICENSE Version 1.1');
  });
});
