import { type ConfigPlugin, IOSConfig, withXcodeProject } from "expo/config-plugins";

/** macOS lacks symbols of these frameworks, so a strong link aborts the iPad app's launch there. */
const WEAK_LINK_FLAGS = ['"-weak_framework ActivityKit"', '"-weak_framework WidgetKit"'];

const withIosWeakFrameworks: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    const [, appTarget] = IOSConfig.Target.findFirstNativeTarget(project);
    const configurations = IOSConfig.XcodeUtils.getBuildConfigurationsForListId(
      project,
      appTarget.buildConfigurationList,
    );
    for (const [, { buildSettings }] of configurations) {
      buildSettings.OTHER_LDFLAGS = [
        ...new Set([...buildSettings.OTHER_LDFLAGS, ...WEAK_LINK_FLAGS]),
      ];
    }
    return modConfig;
  });

export default withIosWeakFrameworks;
