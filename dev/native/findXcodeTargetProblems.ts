import { existsSync } from 'node:fs';
import { relative } from 'node:path';
import { PBXFileReference, XcodeProject } from '@bacons/xcode';
import { version } from '../../package.json';
import { listAppFiles } from './listAppFiles';

const PROJECT_PATH = 'ios/Evenpace.xcodeproj/project.pbxproj';
const BUILD_INPUT_EXTENSIONS = ['.swift', '.m', '.mm', '.storyboard', '.xcassets', '.xcprivacy'];

/** Compares the app target with the files on disk and with the version in package.json. */
export function findXcodeTargetProblems(): string[] {
  const target = XcodeProject.open(PROJECT_PATH).rootObject.getMainAppTarget('ios');
  if (!target) {
    return [`${PROJECT_PATH} has no iOS application target`];
  }
  const targetPaths = [target.getSourcesBuildPhase(), target.getResourcesBuildPhase()]
    .flatMap(phase => phase.props.files)
    .map(file => file.props.fileRef)
    .filter(reference => PBXFileReference.is(reference))
    .map(reference => relative('.', reference.getRealPath()));

  return [
    ...listAppFiles(...BUILD_INPUT_EXTENSIONS)
      .filter(path => !targetPaths.includes(path))
      .map(path => `${path} is not in the Xcode target`),
    ...targetPaths
      .filter(path => !existsSync(path))
      .map(path => `${path} is in the Xcode target but does not exist`),
    ...target.props.buildConfigurationList.props.buildConfigurations
      .filter(({ props }) => props.buildSettings.MARKETING_VERSION !== version)
      .map(({ props }) => `MARKETING_VERSION in ${props.name} is not ${version}`),
  ];
}
