import { exportBundles, introspectNativeConfig, listDependencyPaths } from './exportApp';
import { findAnalyticsViolations, findBundleViolations, findPermissionViolations } from './exportRules';

function reportCheck(title: string, violations: readonly string[]): void {
  console.log(`${violations.length === 0 ? 'PASS' : 'FAIL'} ${title}`);
  for (const violation of violations) console.log(`     ${violation}`);
  if (violations.length > 0) process.exitCode = 1;
}

reportCheck('The app asks for the camera and not the microphone', findPermissionViolations(introspectNativeConfig()));

const dependencyPaths = listDependencyPaths();
reportCheck(
  `No analytics package among ${dependencyPaths.length} dependencies`,
  findAnalyticsViolations(dependencyPaths),
);

console.log('Exporting the iOS and Android bundles, which takes a few minutes');
for (const bundle of exportBundles()) {
  const size = `${(bundle.byteCount / 1e6).toFixed(1)} MB, ${bundle.modules.length} modules`;
  const title = `${bundle.platform} (${size}) has both models, no development code and no capture call`;
  reportCheck(title, findBundleViolations(bundle));
}
