import { parse } from '@bacons/xcode/json';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import plist from 'plist';

export const ROOT = join(__dirname, '../..');
export const IOS = join(ROOT, 'ios');

export function readText(...segments: string[]) {
  return readFileSync(join(...segments), 'utf8');
}

export function readPlist(...segments: string[]) {
  return plist.parse(readText(...segments));
}

export function listFiles(directory: string, pattern: RegExp) {
  return readdirSync(join(ROOT, directory), { recursive: true, encoding: 'utf8' })
    .filter(path => pattern.test(path))
    .map(path => join(ROOT, directory, path));
}

const projectFile = parse(readText(IOS, 'Mezzala.xcodeproj/project.pbxproj'));
export const objects = projectFile.objects!;
export const project = objects[projectFile.rootObject!];

/** The absolute path of each file reference in the source tree, by object id. */
export const filePaths = new Map<string, string>();

function collectFilePaths(id: string, parentPath: string) {
  const { children, path = '', sourceTree } = objects[id];
  if (children) {
    children.forEach((childId: string) => collectFilePaths(childId, join(parentPath, path)));
  } else if (sourceTree === '<group>') {
    filePaths.set(id, join(parentPath, path));
  }
}
collectFilePaths(project.mainGroup, IOS);

export function readConfigurations(owner: { buildConfigurationList: string }) {
  return objects[owner.buildConfigurationList].buildConfigurations.map((id: string) => objects[id]);
}

function readTarget(name: string) {
  const id: string = project.targets.find((targetId: string) => objects[targetId].name === name);
  const target = objects[id];
  const phases = target.buildPhases.map((phaseId: string) => objects[phaseId]);
  const settings = readConfigurations(target).map(configuration => configuration.buildSettings);
  const listPhaseFiles = (isa: string): string[] =>
    phases
      .find(phase => phase.isa === isa)
      .files.map((fileId: string) => filePaths.get(objects[fileId].fileRef));
  return {
    id,
    name,
    target,
    phases,
    /** The build settings of Debug and Release. */
    settings,
    sources: listPhaseFiles('PBXSourcesBuildPhase'),
    resources: listPhaseFiles('PBXResourcesBuildPhase'),
    info: readPlist(IOS, settings[0].INFOPLIST_FILE),
    entitlements: readPlist(IOS, settings[0].CODE_SIGN_ENTITLEMENTS),
  };
}

export const phone = readTarget('Mezzala');
export const watch = readTarget('MezzalaWatch');
