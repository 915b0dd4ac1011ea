// The API of react-native-fs that the gateways use, on a temporary directory. It replaces the module:
// jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('@test/fakes/nativeFileSystem')).
import { existsSync, mkdtempSync, promises as fs, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

type Encoding = 'utf8' | 'ascii';

const NODE_ENCODINGS = { utf8: 'utf8', ascii: 'latin1' } as const;

export const CachesDirectoryPath = mkdtempSync(path.join(tmpdir(), 'mezzala-'));
afterAll(() => rmSync(CachesDirectoryPath, { recursive: true }));

export const { copyFile, readdir, rename: moveFile, stat } = fs;
export const exists = async (file: string) => existsSync(file);
export const mkdir = (directory: string) => fs.mkdir(directory, { recursive: true });
export const unlink = (file: string) => fs.rm(file, { recursive: true });
export const readFile = (file: string, encoding: Encoding = 'utf8') =>
  fs.readFile(file, NODE_ENCODINGS[encoding]);
export const read = async (file: string, length: number, position: number, encoding: Encoding) =>
  (await fs.readFile(file)).toString(NODE_ENCODINGS[encoding], position, position + length);
export const writeFile = (file: string, text: string, encoding: Encoding = 'utf8') =>
  fs.writeFile(file, text, NODE_ENCODINGS[encoding]);
export const appendFile = (file: string, text: string, encoding: Encoding = 'utf8') =>
  fs.appendFile(file, text, NODE_ENCODINGS[encoding]);
