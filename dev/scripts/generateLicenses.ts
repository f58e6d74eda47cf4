import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { format, resolveConfig } from 'prettier';

import { runScript, ScriptError } from './runScript';
import { PROJECT_ROOT } from './settings';

const OUTPUT_PATH = path.join(PROJECT_ROOT, 'src/assets/licenses.json');
const FONT_LICENSE_DIRECTORY = path.join(PROJECT_ROOT, 'src/assets/fontLicenses');
const FONTS = [
  { name: 'Inter', fileName: 'Inter.txt' },
  { name: 'JetBrains Mono', fileName: 'JetBrainsMono.txt' },
];
const COPYRIGHT_LINES = /(Copyright .*\s+)+/;

interface Manifest {
  version: string;
  license: string;
  author?: string | { name: string };
  dependencies: Record<string, string>;
}

interface Notice {
  name: string;
  /** Null for a font. */
  version: string | null;
  license: string;
  copyright: string;
  /** Absent when the package ships no licence file. */
  text?: string;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** Separates the copyright from the terms, and unwraps lines so that equal terms compare equal. */
function readLicenseFile(filePath: string): Pick<Notice, 'copyright' | 'text'> {
  const content = readFileSync(filePath, 'utf8');
  const match = COPYRIGHT_LINES.exec(content);
  if (match === null) {
    throw new ScriptError(`${filePath} has no copyright line.`);
  }
  const paragraphs = content
    .slice(match.index + match[0].length)
    .trim()
    .split(/\n\s*\n/);
  return {
    copyright: match[0].trim(),
    text: paragraphs.map(paragraph => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n'),
  };
}

function readPackageNotice(name: string): Notice {
  const directory = path.join(PROJECT_ROOT, 'node_modules', name);
  const { version, license, author = name } = readManifest(directory);
  const fileName = readdirSync(directory).find(entry => /^licen[cs]e/i.test(entry));
  if (fileName !== undefined) {
    return { name, version, license, ...readLicenseFile(path.join(directory, fileName)) };
  }
  const authorName = typeof author === 'string' ? author.replace(/\s*[<(].*/, '') : author.name;
  return { name, version, license, copyright: `Copyright (c) ${authorName}` };
}

function getLicenseText(notice: Notice, notices: Notice[]): string {
  const text =
    notice.text ?? notices.find(other => other.license === notice.license && other.text)?.text;
  if (text === undefined) {
    throw new ScriptError(`No text was found for the ${notice.license} licence of ${notice.name}.`);
  }
  return text;
}

runScript(async () => {
  const notices: Notice[] = [
    ...Object.keys(readManifest(PROJECT_ROOT).dependencies).map(readPackageNotice),
    ...FONTS.map(({ name, fileName }) => ({
      name,
      version: null,
      license: 'OFL-1.1',
      ...readLicenseFile(path.join(FONT_LICENSE_DIRECTORY, fileName)),
    })),
  ];
  const texts = [...new Set(notices.map(notice => getLicenseText(notice, notices)))];
  const packages = notices.map(notice => {
    const { text, ...summary } = notice;
    return { ...summary, textIndex: texts.indexOf(getLicenseText(notice, notices)) };
  });
  const options = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  writeFileSync(OUTPUT_PATH, await format(JSON.stringify({ packages, texts }), options));
});
